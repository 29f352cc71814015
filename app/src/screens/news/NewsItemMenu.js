import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../components/layout/MenuButton';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useWithdrawNewsItem } from '../../hooks/useNews';

export const NewsItemMenu = ({ newsItem }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmWithdrawal = useConfirmedMutation(useWithdrawNewsItem());

  const handleWithdrawPress = () =>
    confirmWithdrawal({
      question: {
        title: t('news.confirmWithdraw.title'),
        message: t('news.confirmWithdraw.message'),
        confirmLabel: t('news.withdraw'),
        isDestructive: true,
      },
      variables: newsItem.id,
      successMessage: t('news.withdrawn'),
      onSuccess: navigation.goBack,
    });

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
