import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { useCatalogue, useFleetCustomers } from '../../hooks/useCatalogue';
import { useFormatters } from '../../hooks/useFormatters';

/** Returns `formatFieldValue(field, value)` for any editable field of a prospect or an activity. */
export function useFieldValueFormatter() {
  const { t } = useTranslation();
  const { formatPhone, formatDayAndTime, formatDuration } = useFormatters();
  const models = useCatalogue().data?.models;
  const fleetCustomers = useFleetCustomers('').data?.items;

  const formatInstant = (instant) => upperFirst(formatDayAndTime(instant));
  const formatterByField = {
    phone: formatPhone,
    source: (source) => t(`prospectSources.${source}`),
    type: (type) => t(`activityTypes.${type}`),
    due_at: formatInstant,
    done_at: formatInstant,
    cancelled_at: formatInstant,
    duration_minutes: formatDuration,
    model_interest_id: (id) =>
      models?.find((model) => model.id === id)?.name ?? t('conflict.anotherChoice'),
    fleet_customer_id: (id) =>
      fleetCustomers?.find((customer) => customer.id === id)?.company ??
      t('conflict.anotherChoice'),
    calendar_event_id: () => t('calendar.inCalendar'),
  };

  return (field, value) => {
    if (typeof value === 'boolean') return t(value ? 'conflict.yes' : 'conflict.no');
    if (value === null || value === '') return t('common.none');
    return (formatterByField[field] ?? String)(value);
  };
}
