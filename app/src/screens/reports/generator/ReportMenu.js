import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../../components/layout/MenuButton';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useToast } from '../../../contexts/ToastContext';
import { useDeleteSavedReport } from '../../../hooks/useSavedReports';
import { describeError } from '../../../utils/describeError';

export const ReportMenu = ({ title, savedReport, onRerunPress, onChangePress }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  const showToast = useToast();
  const deleteReport = useDeleteSavedReport();

  const handleDeletePress = async () => {
    const isConfirmed = await askConfirmation({
      title: t('reports.generator.deleteTitle', { name: savedReport.name }),
      message: t('reports.generator.deleteMessage'),
      confirmLabel: t('reports.generator.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    deleteReport.mutate(savedReport.id, {
      onSuccess: () => {
        showToast(t('reports.generator.deleted'));
        navigation.goBack();
      },
      onError: (error) => showToast(describeError(error)),
    });
  };

  const items = [
    { icon: RefreshCw, label: t('reports.runAgain'), onPress: onRerunPress },
    {
      icon: Pencil,
      label: t('reports.generator.change'),
      description: savedReport && t('reports.generator.changeSaved'),
      onPress: onChangePress,
    },
    savedReport && {
      icon: Trash,
      tone: 'danger',
      label: t('reports.generator.delete'),
      onPress: handleDeletePress,
    },
  ];

  return <MenuButton title={title} items={items} />;
};
