import { isForSale } from '@showlane/domain/stock/usedCarStatus';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { translateOptions } from '../../../utils/translateOptions';
import { PriceField } from '../PriceField';

/** The fields that only used-car staff and managers set. `statuses` are the ones to offer. */
export const StockTermFields = ({ control, statuses }) => {
  const { t } = useTranslation();
  const status = useWatch({ control, name: 'status' });

  return (
    <>
      {statuses.length > 0 && (
        <ChoiceField
          control={control}
          name="status"
          label={t('stock.fields.status')}
          hint={t(`stock.statusHints.${status}`)}
          options={translateOptions(statuses, 'stock.statuses')}
        />
      )}
      <PriceField control={control} name="appraisal" placeholder={t('common.optional')} />
      <PriceField
        control={control}
        name="asking"
        placeholder={isForSale({ status }) ? undefined : t('common.optional')}
        returnKeyType="done"
      />
    </>
  );
};
