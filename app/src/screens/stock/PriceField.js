import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/forms/AmountField';

/** A stored amount as a person would type it: "14950" for "14950.00", and "" for null. */
export const toAmountText = (amount) => amount?.replace(/\.00$/, '') ?? '';

/** The input for `name`: "appraisal", "asking" or "trade_in_offer". */
export const PriceField = ({ name, ...fieldProps }) => {
  const { t } = useTranslation();
  return (
    <AmountField
      name={name}
      label={t(`stock.fields.${name}`)}
      hint={t(`stock.hints.${name}`)}
      {...fieldProps}
    />
  );
};
