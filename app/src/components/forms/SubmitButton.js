import { useFormState } from 'react-hook-form';
import { AppButton } from '../common/AppButton';

export const SubmitButton = ({ form, ...buttonProps }) => {
  const { isSubmitting } = useFormState({ control: form.control });
  return <AppButton isBusy={isSubmitting} onPress={form.submitForm} {...buttonProps} />;
};
