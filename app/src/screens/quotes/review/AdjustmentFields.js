import { MAX_NAME_LENGTH } from '@showlane/domain/validation/fields';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CarFront from 'lucide-react-native/icons/car-front';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '../../../components/feedback/Notice';
import { AmountField } from '../../../components/forms/AmountField';
import { TextField } from '../../../components/forms/TextField';
import { Row } from '../../../components/layout/Row';
import { Section } from '../../../components/layout/Section';
import { useFormatters } from '../../../hooks/useFormatters';
import { BLANK_TRADE_IN, getTradeInValues } from './getInitialAdjustments';

const AmountPair = ({ control, names }) => {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      {names.map((name) => (
        <AmountField
          key={name}
          control={control}
          name={name}
          label={t(`quoteReview.fields.${name}`)}
          placeholder="0"
          returnKeyType="done"
          style={styles.amount}
        />
      ))}
    </Row>
  );
};

/** Offers a recorded trade-in, unless the form already holds its name and offer. */
const TradeInSuggestion = ({ tradeIn, typedValues, onUse }) => {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const values = getTradeInValues(tradeIn);
  const isApplied =
    typedValues.trade_in_description === values.trade_in_description &&
    (typedValues.trade_in_allowance === values.trade_in_allowance || !values.trade_in_allowance);
  if (isApplied && values.trade_in_allowance) return null;

  const message = t(
    values.trade_in_allowance ? 'quoteReview.tradeInOffered' : 'quoteReview.tradeInAwaited',
    {
      name: values.trade_in_description,
      offer: formatPrice(tradeIn.trade_in_offer),
    },
  );
  const action = !isApplied && { label: t('quoteReview.useTradeIn'), onPress: () => onUse(values) };
  return <Notice tone="info" icon={ArrowLeftRight} message={message} action={action} />;
};

/** The optional lines below a quote's total. `tradeIns` are the prospect's recorded cars. */
export const AdjustmentFields = ({ form: { control, setValue }, tradeIns }) => {
  const { t } = useTranslation();
  const typedValues = useWatch({ control });

  function setValues(values) {
    for (const [name, value] of Object.entries(values)) {
      setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  const hasTradeIn = Object.keys(BLANK_TRADE_IN).some((name) => typedValues[name]);
  const removeAction = hasTradeIn && {
    label: t('quoteReview.removeTradeIn'),
    onPress: () => setValues(BLANK_TRADE_IN),
  };

  return (
    <>
      <Section title={t('quoteReview.dealTitle')}>
        <AmountPair control={control} names={['dealer_discount', 'delivery_charge']} />
      </Section>
      <Section title={t('quoteReview.tradeInTitle')} action={removeAction}>
        {tradeIns.map((tradeIn) => (
          <TradeInSuggestion
            key={tradeIn.id}
            tradeIn={tradeIn}
            typedValues={typedValues}
            onUse={setValues}
          />
        ))}
        <TextField
          control={control}
          name="trade_in_description"
          label={t('quoteReview.fields.trade_in_description')}
          icon={CarFront}
          placeholder={t('quoteReview.tradeInPlaceholder')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
        />
        <AmountPair control={control} names={['trade_in_allowance', 'trade_in_finance_owed']} />
      </Section>
    </>
  );
};

const styles = StyleSheet.create({
  amount: { flex: 1 },
});
