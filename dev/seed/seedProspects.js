import { deriveProspectColumns } from '@showlane/domain/prospects/deriveProspectColumns';
import max from 'lodash/max.js';
import { getScopeColumns } from './histories/history.js';
import { insertRows } from './insertRows.js';
import { pickElement, pickWeightedKey } from './random.js';

const LOST_REASON_WEIGHTS = { competitor: 32, price: 28, finance: 16, other: 14, no_stock: 10 };
const COMPETITOR_WEIGHTS = {
  Toyota: 28,
  Volkswagen: 22,
  Hyundai: 18,
  Kia: 13,
  Škoda: 12,
  Tesla: 7,
};

const listContactInstants = ({ activities }) =>
  activities.filter(({ isDone }) => isDone).map(({ dueAt }) => dueAt);

const listReachedStatuses = (history) =>
  [
    { status: 'new', reachedAt: history.createdAt },
    { status: 'contacted', reachedAt: listContactInstants(history)[0] },
    { status: 'test_drive', reachedAt: history.testDrive?.bookedAt },
    { status: 'quoted', reachedAt: history.quote?.createdAt },
    { status: history.outcome?.status, reachedAt: history.outcome?.closedAt },
  ].filter(({ reachedAt }) => reachedAt);

function buildOutcomeColumns(history) {
  const lostReason =
    history.outcome.status === 'lost' ? pickWeightedKey(LOST_REASON_WEIGHTS) : null;
  return {
    closed_at: history.outcome.closedAt,
    closed_owner_id: history.owner.id,
    last_open_status: listReachedStatuses(history).at(-2).status,
    lost_reason: lostReason,
    lost_competitor: lostReason === 'competitor' ? pickWeightedKey(COMPETITOR_WEIGHTS) : null,
  };
}

function buildProspect(history, { fleetCustomers }) {
  const { id, owner, name, phone, email, postalAddress, source } = history;
  const hasConsent = (channel, address) =>
    Boolean(address) && history.consentChannels.includes(channel);
  const contactInstants = listContactInstants(history);
  const { status, reachedAt } = listReachedStatuses(history).at(-1);
  return {
    id,
    dealer_id: history.dealer.id,
    owner_id: owner.id,
    first_owner_id: owner.id,
    created_by: owner.id,
    name,
    phone,
    email,
    postal_address: postalAddress,
    ...deriveProspectColumns(history),
    consent_email: hasConsent('email', email),
    consent_sms: hasConsent('sms', phone),
    consent_post: hasConsent('post', postalAddress),
    source,
    model_interest_id: history.model?.id,
    fleet_customer_id: source === 'fleet' ? pickElement(fleetCustomers).id : null,
    status,
    first_contacted_at: contactInstants[0],
    last_contacted_at: contactInstants.at(-1),
    created_at: history.createdAt,
    updated_at: max([reachedAt, ...contactInstants]),
    ...(history.outcome && buildOutcomeColumns(history)),
  };
}

function buildStatusChanges(history) {
  const reachedStatuses = listReachedStatuses(history);
  return reachedStatuses.slice(1).map(({ status, reachedAt }, previousIndex) => ({
    ...getScopeColumns(history),
    user_id: history.owner.id,
    previous_status: reachedStatuses[previousIndex].status,
    status,
    changed_at: reachedAt,
  }));
}

// The trigger that records consent stamps it with the current time and no user.
const backdateConsentChanges = (transaction) =>
  transaction
    .updateTable('consent_changes')
    .from('prospects')
    .set(({ ref }) => ({
      changed_at: ref('prospects.created_at'),
      user_id: ref('prospects.created_by'),
    }))
    .whereRef('prospects.id', '=', 'consent_changes.prospect_id')
    .execute();

export async function seedProspects({ transaction, catalogue, histories }) {
  await insertRows(
    transaction,
    'prospects',
    histories.map((history) => buildProspect(history, catalogue)),
  );
  await insertRows(transaction, 'status_changes', histories.flatMap(buildStatusChanges));
  await backdateConsentChanges(transaction);
}
