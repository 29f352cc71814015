import { randomUUID } from 'node:crypto';
import { DEFAULT_ACCENT_COLOUR } from '@showlane/domain/accounts/branding';
import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';

const DEALER = {
  id: randomUUID(),
  name: 'Aurel Northgate',
  level: 'dealer',
  time_zone: 'Europe/Dublin',
};

export const buildUser = (values) => ({
  id: randomUUID(),
  org_id: DEALER.id,
  organisation: DEALER,
  branding: { name: 'Aurel', accent_colour: DEFAULT_ACCENT_COLOUR, logo_id: null },
  market: { country: 'IE', currency: 'EUR', locale: 'en-IE' },
  ...values,
});

export const buildProspect = (values) => ({
  id: randomUUID(),
  name: 'Priya Raman',
  phone: null,
  email: null,
  postal_address: null,
  consent_email: false,
  consent_sms: false,
  consent_post: false,
  source: 'walk_in',
  model_interest_id: null,
  fleet_customer_id: null,
  status: 'new',
  created_at: new Date().toISOString(),
  updated_at: new Date().toISOString(),
  ...values,
});

export const buildProspectDetail = (values) => ({
  agenda_items: [],
  status_changes: [],
  consent_changes: [],
  quotes: [],
  sale: null,
  possible_duplicates: [],
  trade_ins: [],
  reserved_cars: [],
  ...buildProspect(values),
});

export const buildActivity = (values) => ({
  id: randomUUID(),
  prospect_id: randomUUID(),
  prospect_name: 'Priya Raman',
  type: 'call',
  due_at: startOfHour(addDays(new Date(), 2)).toISOString(),
  duration_minutes: 30,
  note: '',
  done_at: null,
  cancelled_at: null,
  no_answer_count: 0,
  sync_to_calendar: false,
  calendar_event_id: null,
  ...values,
});

export const buildToday = (values) => ({
  open_count: 0,
  agenda_items: [],
  omitted_overdue_count: 0,
  uncontacted_leads: [],
  uncontacted_count: 0,
  prospects_without_next_step: [],
  ...values,
});
