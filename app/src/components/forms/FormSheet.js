import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { Sheet } from '../layout/Sheet';
import { FormError } from './FormError';
import { SubmitButton } from './SubmitButton';

/** A Sheet for a short `form` from useAppForm. It asks before unsaved changes are lost. */
export const FormSheet = ({ form, submitLabel, submitVariant, onClose, ...sheetProps }) => {
  const confirmDiscard = useDiscardConfirmation();

  const handleClose = async () => {
    if (!form.hasUnsavedChanges || (await confirmDiscard())) onClose();
  };

  const footer = (
    <>
      <FormError control={form.control} />
      <SubmitButton form={form} label={submitLabel} variant={submitVariant} />
    </>
  );
  return <Sheet footer={footer} onClose={handleClose} {...sheetProps} />;
};
