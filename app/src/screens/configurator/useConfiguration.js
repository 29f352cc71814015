import {
  listUnavailableLines,
  resolveConfiguration,
} from '@showlane/domain/catalogue/configuration';
import { findRetainedPricing, priceNewCar } from '@showlane/domain/quotes/pricing';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useCurrentDate } from '../../hooks/useCurrentDate';

const listIds = (options) => options.map((option) => option.id);

/**
 * The selected options of `model` and their pricing. It starts from the optional `initialPricing`,
 * and calls `onChange(pricing)` after each change by the user.
 */
export function useConfiguration({ model, initialPricing, revisedQuote, onChange }) {
  const { haptics } = useServices();
  const date = useCurrentDate();
  const [restoredPricing] = useState(initialPricing);
  const [chosenIds, setChosenIds] = useState(null);

  const resolveOptions = useCallback(
    (ids) => resolveConfiguration(model.options, ids ?? restoredPricing?.option_ids),
    [model.options, restoredPricing],
  );

  function priceOptions(selectedOptions) {
    const currentPricing = priceNewCar({
      model,
      options: selectedOptions,
      campaign: model.campaign,
      date,
    });
    return findRetainedPricing(revisedQuote, currentPricing, date) ?? currentPricing;
  }

  const options = resolveOptions(chosenIds);
  const pricing = priceOptions(options);

  const notifyChange = useEffectEvent(() => onChange(pricing));
  useEffect(() => {
    if (chosenIds) notifyChange();
  }, [chosenIds]);

  // Its identity is stable, so that a toggle re-renders only the controls whose state changed.
  const toggleOption = useCallback(
    (option) => {
      haptics.signalSelection();
      setChosenIds((ids) => {
        const selectedIds = listIds(resolveOptions(ids));
        const isRemoval = option.kind === 'extra' && selectedIds.includes(option.id);
        return isRemoval
          ? selectedIds.filter((id) => id !== option.id)
          : [option.id, ...selectedIds];
      });
    },
    [haptics, resolveOptions],
  );

  return {
    options,
    pricing,
    isRetained: Boolean(findRetainedPricing(revisedQuote, pricing, date)),
    unavailableLines: restoredPricing ? listUnavailableLines(model.options, restoredPricing) : [],
    priceOptions,
    toggleOption,
    resetOptions: () => setChosenIds([]),
  };
}
