import { randomInt, randomUUID } from 'node:crypto';
import { createDealer, createProspect, createUser, postRecord } from './factories.js';
import { insertRecipients } from './insertRecipients.js';

export const DEALER_POSTAL_ADDRESS = '14 Northgate Road\nDublin 9';

// Consent belongs to an address across all dealers, so tests that share a database need their own.
export const generateMobileNumber = () => `+35387${randomInt(1_000_000, 10_000_000)}`;
export const generateEmailAddress = () => `${randomUUID().slice(0, 8)}@example.com`;

/** Creates a manager whose dealer has the postal address that an e-mail campaign needs. */
export async function createCampaignManager(context, dealerValues = {}) {
  const dealer = await createDealer(context, {
    postal_address: DEALER_POSTAL_ADDRESS,
    ...dealerValues,
  });
  return createUser(context, { role: 'manager', name: 'Orla Brennan', org_id: dealer.id });
}

/** Creates a prospect with an address of their own and consent on every channel. */
export const createRecipient = (user, values = {}) =>
  createProspect(user, {
    phone: generateMobileNumber(),
    email: generateEmailAddress(),
    postal_address: `${randomInt(1_000_000_000)} Harbour Road\nGalway`,
    consent_email: true,
    consent_sms: true,
    consent_post: true,
    ...values,
  });

export const createCampaign = (user, values = {}) =>
  postRecord(user, '/campaigns', {
    name: 'Spring open weekend',
    channel: 'sms',
    subject: 'An invitation for {name}',
    body: 'Hello {name}, join us this weekend.',
    ...values,
  });

/** Creates a campaign and requests its sending. Its job has not run yet. */
export async function startCampaign(user, values = {}) {
  const { id } = await createCampaign(user, values);
  return postRecord(user, `/campaigns/${id}/send`);
}

/** Starts an e-mail campaign to `recipientCount` new prospects of a new dealer. */
export async function startBulkEmailCampaign(context, recipientCount) {
  const manager = await createCampaignManager(context);
  await insertRecipients(context, manager, recipientCount);
  return startCampaign(manager, { channel: 'email' });
}
