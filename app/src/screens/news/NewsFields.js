import { NEWS_KINDS } from '@showlane/domain/news/newsSchemas';
import { MAX_NAME_LENGTH } from '@showlane/domain/validation/fields';
import Link from 'lucide-react-native/icons/link';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { useCurrentUser } from '../../contexts/AuthContext';
import { useNewsAudiences } from '../../hooks/useNews';
import { KIND_APPEARANCE } from './newsAppearance';
import { NewsBodyField } from './NewsBodyField';

export const NewsFields = ({ form }) => {
  const { t } = useTranslation();
  const { control } = form;
  const { organisation } = useCurrentUser();
  const kind = useWatch({ control, name: 'kind' });
  const audiences = useNewsAudiences().data?.items ?? [organisation];

  return (
    <>
      <ChoiceField
        control={control}
        name="kind"
        label={t('news.fields.kind')}
        options={NEWS_KINDS.map((value) => ({
          value,
          label: t(`news.kinds.${value}`),
          icon: KIND_APPEARANCE[value].icon,
        }))}
      />
      {organisation.level !== 'dealer' && (
        <SelectField
          control={control}
          name="org_id"
          label={t('news.fields.audience')}
          options={audiences.map(({ id, name, level }) => ({
            value: id,
            label: name,
            description: t(`news.audiences.${level}`),
          }))}
        />
      )}
      <TextField
        control={control}
        name="title"
        label={t('news.fields.title')}
        maxLength={MAX_NAME_LENGTH}
      />
      {kind === 'training' && (
        <TextField
          control={control}
          name="material_url"
          label={t('news.fields.materialUrl')}
          icon={Link}
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <NewsBodyField form={form} />
    </>
  );
};
