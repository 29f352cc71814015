import Mail from 'lucide-react-native/icons/mail';
import { TextField } from './TextField';

export const EmailField = (fieldProps) => (
  <TextField
    icon={Mail}
    inputMode="email"
    autoCapitalize="none"
    autoCorrect={false}
    autoComplete="off"
    {...fieldProps}
  />
);
