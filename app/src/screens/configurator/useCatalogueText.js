import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';

/** Returns the functions that word catalogue records. */
export function useCatalogueText() {
  const { t } = useTranslation();
  const { formatNumber, formatPercent, formatPrice, formatShortDate } = useFormatters();

  const getOptionLabel = ({ kind, name }) => t(`quotes.rows.${kind}`, { name });

  return {
    getOptionLabel,
    describeOptionPrice: ({ price }) =>
      Number(price) === 0 ? t('quotes.amountNotes.included') : `+ ${formatPrice(price)}`,
    describeConflicts: (options) =>
      t('configurator.conflict', { names: options.map(getOptionLabel).join(', ') }),
    /** `format` is a key of configurator.offer. */
    describeOffer: (campaign, format) =>
      t(`configurator.offer.${format}`, {
        name: campaign.name,
        percent: formatPercent(campaign.discount_pct),
        date: campaign.ends && formatShortDate(campaign.ends),
      }),
    /** Returns null when `model` has no value for the specification `field`. */
    describeSpecification(model, field) {
      const value = model[field];
      if (typeof value !== 'number') return value;
      return t(`configurator.specificationValues.${field}`, { value: formatNumber(value) });
    },
  };
}
