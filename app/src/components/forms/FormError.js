import { useFormState } from 'react-hook-form';
import { ErrorNotice } from '../feedback/ErrorNotice';

/** Why the last save failed, when no single field is to blame. */
export const FormError = ({ control }) => {
  const { errors } = useFormState({ control });
  return <ErrorNotice message={errors.root?.message} />;
};
