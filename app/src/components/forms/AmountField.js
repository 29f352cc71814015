import { useCurrentUser } from '../../contexts/AuthContext';
import { AppText } from '../common/AppText';
import { TextField } from './TextField';

/** An amount of money as typed. The schema's `amountField` parses it. */
export const AmountField = (fieldProps) => {
  const { currency } = useCurrentUser().market;
  return (
    <TextField
      inputMode="decimal"
      accessory={<AppText colour="secondary">{currency}</AppText>}
      {...fieldProps}
    />
  );
};
