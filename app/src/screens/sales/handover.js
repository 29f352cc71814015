import { isAfter } from 'date-fns/isAfter';
import { i18n } from '../../locales/i18n';

const HANDOVER_TYPE = 'meeting';
const HANDOVER_DURATION_MINUTES = 60;

/** Returns the ActivityForm route's params for the appointment at which the car is handed over. */
export const buildHandoverParams = (sale) => ({
  prospectId: sale.prospect_id,
  initialValues: {
    type: HANDOVER_TYPE,
    duration_minutes: HANDOVER_DURATION_MINUTES,
    note: i18n.t('sales.handoverNote', { title: sale.title }),
  },
});

/** Whether a won prospect has a meeting after its sale that is planned or done. */
export const hasHandover = ({ sale, agenda_items: items }) =>
  items.some(
    (item) =>
      item.type === HANDOVER_TYPE && !item.cancelled_at && isAfter(item.due_at, sale.sold_at),
  );
