import { useTranslation } from 'react-i18next';
import { FormLoader } from '../../components/forms/FormLoader';
import { useNewsItem } from '../../hooks/useNews';
import { NewsForm } from './NewsForm';

const EditNewsForm = ({ newsId }) => {
  const { t } = useTranslation();
  return (
    <FormLoader query={useNewsItem(newsId)} title={t('news.edit')}>
      {(newsItem) => <NewsForm newsItem={newsItem} />}
    </FormLoader>
  );
};

export const NewsFormScreen = ({ route: { params } }) =>
  params.newsId ? <EditNewsForm newsId={params.newsId} /> : <NewsForm initialKind={params.kind} />;
