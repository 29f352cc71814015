import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/forms/AmountField';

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
