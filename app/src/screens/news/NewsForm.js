import { useNavigation } from '@react-navigation/native';
import { createNewsItemSchema } from '@showlane/domain/news/newsSchemas';
import { z } from '@showlane/domain/validation/zod';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { FormScreen } from '../../components/forms/FormScreen';
import { useCurrentUser } from '../../contexts/AuthContext';
import { useToast } from '../../contexts/ToastContext';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useSaveNewsItem } from '../../hooks/useNews';
import { useRecordId } from '../../hooks/useRecordId';
import { translateOptions } from '../../utils/translateOptions';
import { MarkdownBody } from './MarkdownBody';
import { NewsFields } from './NewsFields';

const MODES = ['write', 'preview'];

// The link field shows only for training, so its hidden text is neither checked nor saved.
const newsFormSchema = z.preprocess(
  (values) => (values.kind === 'training' ? values : { ...values, material_url: null }),
  createNewsItemSchema,
);

const NewsPreview = ({ control }) => {
  const { t } = useTranslation();
  const [title, body] = useWatch({ control, name: ['title', 'body'] });
  if (!title && !body) return <EmptyCard icon={Pencil} message={t('news.emptyPreview')} />;
  return (
    <>
      <AppText variant="figure">{title}</AppText>
      <MarkdownBody markdown={body} />
    </>
  );
};

export const NewsForm = ({ newsItem, initialKind }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const showToast = useToast();
  const newId = useRecordId();
  const saveMutation = useSaveNewsItem({ isNew: !newsItem });
  const [mode, setMode] = useState('write');

  const form = useAppForm({
    schema: newsFormSchema,
    defaultValues: newsItem ?? {
      id: newId,
      org_id: user.org_id,
      kind: initialKind ?? 'news',
      title: '',
      material_url: '',
      body: '',
    },
    onSubmit: (values) => saveMutation.mutateAsync(values),
    onSaved: () => {
      showToast(t(newsItem ? 'news.saved' : 'news.published'));
      navigation.goBack();
    },
  });

  const removeDraft = useFormDraft(form, `news.${newsItem?.id ?? 'new'}`, { usesOutbox: false });

  // Field errors show only beside their fields.
  const submitForm = () => {
    setMode('write');
    return form.submitForm();
  };

  return (
    <FormScreen
      title={t(newsItem ? 'news.edit' : 'news.write')}
      form={{ ...form, submitForm }}
      submitLabel={t(newsItem ? 'common.saveChanges' : 'news.publish')}
      onDiscard={removeDraft}
      hero={
        <SegmentedControl
          options={translateOptions(MODES, 'news.modes')}
          value={mode}
          onChange={setMode}
        />
      }
    >
      {mode === 'write' ? <NewsFields form={form} /> : <NewsPreview control={form.control} />}
    </FormScreen>
  );
};
