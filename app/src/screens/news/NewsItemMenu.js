import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../components/layout/MenuButton';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useToast } from '../../contexts/ToastContext';
import { useWithdrawNewsItem } from '../../hooks/useNews';
import { describeError } from '../../utils/describeError';

export const NewsItemMenu = ({ newsItem }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  const showToast = useToast();
  const withdrawNewsItem = useWithdrawNewsItem();

  const handleWithdrawPress = async () => {
    const isConfirmed = await askConfirmation({
      title: t('news.confirmWithdraw.title'),
      message: t('news.confirmWithdraw.message'),
      confirmLabel: t('news.withdraw'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    withdrawNewsItem.mutate(newsItem.id, {
      onError: (error) => showToast(describeError(error)),
      onSuccess: () => {
        showToast(t('news.withdrawn'));
        navigation.goBack();
      },
    });
  };

  const items = [
    {
      icon: Pencil,
      label: t('common.edit'),
      onPress: () => navigation.navigate('NewsForm', { newsId: newsItem.id }),
    },
    { icon: Trash, label: t('news.withdraw'), tone: 'danger', onPress: handleWithdrawPress },
  ];
  return <MenuButton title={newsItem.title} items={items} />;
};
