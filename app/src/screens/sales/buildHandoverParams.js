import { i18n } from '../../locales/i18n';

const HANDOVER_DURATION_MINUTES = 60;

/** Returns the ActivityForm route's params for the appointment at which the car is handed over. */
export const buildHandoverParams = (sale) => ({
  prospectId: sale.prospect_id,
  initialValues: {
    type: 'meeting',
    duration_minutes: HANDOVER_DURATION_MINUTES,
    note: i18n.t('sales.handoverNote', { title: sale.title }),
  },
});
