import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../components/common/AppButton';
import { Avatar } from '../../../components/common/Avatar';
import { ListRow } from '../../../components/common/ListRow';
import { RoundButton } from '../../../components/common/RoundButton';
import { RowGroup } from '../../../components/common/RowGroup';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { PhoneField } from '../../../components/forms/PhoneField';
import { TextField } from '../../../components/forms/TextField';
import { ProspectPickerSheet } from '../../../components/prospects/ProspectPickerSheet';
import { STATUS_TONES } from '../../../constants/prospectAppearance';

/** Takes either a prospect, or a customer's name and phone. */
export const CustomerFields = ({ form, kind, canChooseProspect }) => {
  const { t } = useTranslation();
  const [prospect, setProspect] = useState(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const handleProspectChange = (newProspect) => {
    setProspect(newProspect);
    form.resetField('customer_name');
    form.resetField('customer_phone');
    form.setValue('prospect_id', newProspect?.id ?? null, { shouldDirty: true });
  };

  if (prospect) {
    return (
      <FieldFrame label={t('fleet.form.prospect')}>
        <RowGroup>
          <ListRow
            title={prospect.name}
            subtitle={
              prospect.model_interest_name &&
              t('fleet.form.interest', { model: prospect.model_interest_name })
            }
            leading={<Avatar name={prospect.name} tone={STATUS_TONES[prospect.status]} />}
            trailingControl={
              <RoundButton
                icon={X}
                label={t('fleet.form.removeProspect')}
                onPress={() => handleProspectChange(null)}
              />
            }
          />
        </RowGroup>
      </FieldFrame>
    );
  }

  return (
    <>
      {canChooseProspect && (
        <AppButton
          icon={Search}
          label={t('fleet.form.chooseProspect')}
          variant="secondary"
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <TextField
        control={form.control}
        name="customer_name"
        label={t('fleet.form.customerName')}
        placeholder={canChooseProspect ? t('fleet.form.customerPlaceholder') : undefined}
        icon={UserRound}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PhoneField
        control={form.control}
        name="customer_phone"
        label={t('fleet.form.phone')}
        placeholder={t('fleet.form.phonePlaceholder')}
        returnKeyType="done"
      />
      {isPickerOpen && (
        <ProspectPickerSheet
          title={t('fleet.form.chooseProspect')}
          status={kind === 'test_drive' ? 'open' : null}
          onSelect={handleProspectChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};
