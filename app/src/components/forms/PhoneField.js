import Phone from 'lucide-react-native/icons/phone';
import { TextField } from './TextField';

export const PhoneField = (fieldProps) => (
  <TextField icon={Phone} inputMode="tel" autoComplete="off" {...fieldProps} />
);
