import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../../components/layout/MenuButton';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { useDeleteSavedReport } from '../../../hooks/useSavedReports';

export const ReportMenu = ({ title, savedReport, onRerunPress, onChangePress }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDeletion = useConfirmedMutation(useDeleteSavedReport());

  const handleDeletePress = () =>
    confirmDeletion({
      question: {
        title: t('reports.generator.deleteTitle', { name: savedReport.name }),
        message: t('reports.generator.deleteMessage'),
        confirmLabel: t('reports.generator.delete'),
        isDestructive: true,
      },
      variables: savedReport.id,
      successMessage: t('reports.generator.deleted'),
      onSuccess: navigation.goBack,
    });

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
