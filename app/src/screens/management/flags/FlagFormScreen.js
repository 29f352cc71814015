import { createFlagSchema, FLAG_AREAS } from '@showlane/domain/management/flagSchemas';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { useToast } from '../../../contexts/ToastContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { useRaiseFlag } from '../../../hooks/useFlags';
import { useRecordId } from '../../../hooks/useRecordId';
import { getFlagAreaName, getFlagTargetName } from './flagAppearance';
import { FlagTargetFields } from './FlagTargetFields';

export const FlagFormScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { targetOrgId = null, targetUserId = null, targetName, area = null } = route.params ?? {};
  const showToast = useToast();
  const id = useRecordId();
  const raiseMutation = useRaiseFlag();
  const form = useAppForm({
    schema: createFlagSchema,
    defaultValues: { target_org_id: targetOrgId, target_user_id: targetUserId, area, note: '' },
    onSubmit: (values) => raiseMutation.mutateAsync({ ...values, id }),
    onSaved: (flag) => {
      showToast(t('flags.raised', { name: getFlagTargetName(flag) }));
      navigation.goBack();
    },
  });

  const areaOptions = FLAG_AREAS.map((value) => ({ value, label: getFlagAreaName(value) }));

  return (
    <FormScreen
      form={form}
      title={t('flags.raise')}
      subtitle={targetName}
      submitLabel={t('flags.submit')}
    >
      {!targetOrgId && !targetUserId && <FlagTargetFields form={form} />}
      <ChoiceField
        control={form.control}
        name="area"
        label={t('flags.area')}
        options={areaOptions}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('flags.note')}
        placeholder={t('flags.notePlaceholder')}
        hint={t('flags.noteHint')}
        multiline
      />
    </FormScreen>
  );
};
