import { CONSENT_CHANNELS } from '@showlane/domain/prospects/consent';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/common/ChipGroup';
import { FieldFrame } from '../../components/forms/FieldFrame';

const CONSENT_FIELDS = CONSENT_CHANNELS.map(({ consentField }) => consentField);
const ADDRESS_FIELDS = CONSENT_CHANNELS.map(({ addressField }) => addressField);

export const ConsentField = ({ form }) => {
  const { t } = useTranslation();
  const consents = useWatch({ control: form.control, name: CONSENT_FIELDS });
  const options = CONSENT_CHANNELS.map(({ channel, consentField }, index) => ({
    value: consentField,
    label: t(`channels.${channel}`),
    icon: consents[index] ? SquareCheck : Square,
  }));

  const handleChange = (grantedFields) => {
    for (const field of CONSENT_FIELDS) {
      form.setValue(field, grantedFields.includes(field), { shouldDirty: true });
    }
    form.trigger(ADDRESS_FIELDS);
  };

  return (
    <FieldFrame label={t('prospects.consent')}>
      <ChipGroup
        isMultiple
        label={t('prospects.consent')}
        options={options}
        value={CONSENT_FIELDS.filter((field, index) => consents[index])}
        onChange={handleChange}
      />
    </FieldFrame>
  );
};
