import { LOST_REASONS, markLostSchema } from '@showlane/domain/pipeline/closingSchemas';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Landmark from 'lucide-react-native/icons/landmark';
import PackageX from 'lucide-react-native/icons/package-x';
import Swords from 'lucide-react-native/icons/swords';
import Tag from 'lucide-react-native/icons/tag';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/common/ChipGroup';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { Column } from '../../components/layout/Column';
import { useToast } from '../../contexts/ToastContext';
import { useAppForm } from '../../hooks/useAppForm';
import { useFrequentCompetitors, useMarkLost } from '../../hooks/usePipeline';
import { ClosingNotice } from './ClosingNotice';
import { describeCancellations } from './describeCancellations';

const REASON_ICONS = {
  price: Tag,
  finance: Landmark,
  competitor: Swords,
  no_stock: PackageX,
  other: Ellipsis,
};

export const MarkLostSheet = ({ prospect, onClose }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const { mutateAsync: markLost } = useMarkLost(prospect.id);
  const { data: competitors = [] } = useFrequentCompetitors();
  const form = useAppForm({
    schema: markLostSchema,
    defaultValues: { lost_reason: null, lost_competitor: '' },
    onSubmit: markLost,
    onSaved: ({ cancelled }) => {
      showToast(describeCancellations('markLost.savedWith', cancelled) || t('markLost.saved'));
      onClose();
    },
  });
  const { lost_reason: reason, lost_competitor: competitor } = useWatch({ control: form.control });

  return (
    <FormSheet
      form={form}
      title={t('markLost.title')}
      subtitle={prospect.name}
      submitLabel={t('markLost.submit')}
      onClose={onClose}
    >
      <OfflineBanner behaviour="blocked" />
      <ChoiceField
        control={form.control}
        name="lost_reason"
        label={t('markLost.reason')}
        options={LOST_REASONS.map((value) => ({
          value,
          label: t(`lostReasons.${value}`),
          icon: REASON_ICONS[value],
        }))}
      />
      {reason === 'competitor' && (
        <Column gap="xs">
          <TextField
            control={form.control}
            name="lost_competitor"
            label={t('markLost.competitor')}
            placeholder={t('markLost.competitorPlaceholder')}
            autoCapitalize="words"
            returnKeyType="done"
          />
          <ChipGroup
            label={t('markLost.frequentCompetitors')}
            options={competitors.map((name) => ({ value: name, label: name }))}
            value={competitor}
            onChange={(name) => form.setValue('lost_competitor', name, { shouldValidate: true })}
          />
        </Column>
      )}
      <ClosingNotice prospect={prospect} />
    </FormSheet>
  );
};
