import { useNavigation } from '@react-navigation/native';
import { markWonSchema } from '@showlane/domain/pipeline/closingSchemas';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { AmountField } from '../../components/forms/AmountField';
import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { useAppForm } from '../../hooks/useAppForm';
import { useMarkWon } from '../../hooks/usePipeline';
import { useProspect } from '../../hooks/useProspect';
import { toAmountText } from '../../utils/toAmountText';
import { translateOptions } from '../../utils/translateOptions';
import { ClosingNotice } from './ClosingNotice';
import { QuotedSaleSummary } from './QuotedSaleSummary';
import { buildSaleValues, getDefaultSaleSource, listSaleSources } from './saleSources';
import { SoldModelField } from './SoldModelField';
import { SoldQuoteField } from './SoldQuoteField';
import { SoldUsedCarField } from './SoldUsedCarField';

const MarkWonForm = ({ prospect }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutateAsync: markWon } = useMarkWon(prospect.id);
  const [source, setSource] = useState(getDefaultSaleSource(prospect));
  const form = useAppForm({
    schema: markWonSchema,
    defaultValues: buildSaleValues(source, prospect),
    onSubmit: markWon,
    onSaved: ({ sale, cancelled }) => navigation.replace('Sale', { saleId: sale.id, cancelled }),
  });
  const { control } = form;
  const soldCarId = useWatch({ control, name: 'used_car_id' });
  const quoteId = useWatch({ control, name: 'quote_id' });
  const quote = prospect.quotes.find(({ id }) => id === quoteId);

  const handleSourceChange = (selectedSource) => {
    if (selectedSource === source) return;
    setSource(selectedSource);
    form.reset(buildSaleValues(selectedSource, prospect));
  };

  // A car's price is only a starting point, and never replaces an amount that the user typed.
  const suggestAmount = (price) => {
    if (form.getFieldState('amount').isDirty) return;
    form.resetField('amount', { defaultValue: toAmountText(price) });
  };

  return (
    <FormScreen
      form={form}
      title={t('markWon.title')}
      subtitle={prospect.name}
      submitLabel={t('markWon.submit')}
    >
      <SegmentedControl
        options={translateOptions(listSaleSources(prospect), 'markWon.sources')}
        value={source}
        onChange={handleSourceChange}
      />
      {source === 'quote' && <SoldQuoteField control={control} quotes={prospect.quotes} />}
      {quote && <QuotedSaleSummary quote={quote} />}
      {source === 'model' && <SoldModelField control={control} onSelect={suggestAmount} />}
      {source === 'used_car' && (
        <SoldUsedCarField
          control={control}
          reservedCars={prospect.reserved_cars}
          onSelect={suggestAmount}
        />
      )}
      {source !== 'quote' && (
        <AmountField
          control={control}
          name="amount"
          label={t('sales.amount')}
          hint={t('markWon.amountHint')}
          returnKeyType="done"
        />
      )}
      <ClosingNotice prospect={prospect} soldCarId={soldCarId ?? quote?.used_car_id} />
    </FormScreen>
  );
};

export const MarkWonScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useProspect(route.params.prospectId);
  // A partial copy lacks the quotes and reservations that the form starts from.
  const detailQuery = query.isPartial ? { ...query, data: undefined } : query;

  return (
    <FormLoader query={detailQuery} title={t('markWon.title')}>
      {(prospect) => <MarkWonForm prospect={prospect} />}
    </FormLoader>
  );
};
