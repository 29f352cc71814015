import { CONSENT_CHANNELS } from '../prospects/consent.js';
import { PROSPECT_STATUSES } from '../prospects/prospectStatus.js';
import { buildTextField, idField, nameField, pageQuerySchema } from '../validation/fields.js';
import { z } from '../validation/zod.js';

export const CAMPAIGN_CHANNELS = CONSENT_CHANNELS.map(({ channel }) => channel);
export const CAMPAIGN_STATES = ['draft', 'sending', 'sent', 'failed'];
export const LAST_CONTACT_FILTERS = [
  'within_30_days',
  'over_30_days',
  'over_90_days',
  'over_180_days',
  'never',
];
export const MAX_SUBJECT_LENGTH = 150;
export const MAX_CAMPAIGN_BODY_LENGTH = 5000;
const MAX_FILTER_VALUE_COUNT = 100;

const channelField = z.enum(CAMPAIGN_CHANNELS);
const subjectField = buildTextField(MAX_SUBJECT_LENGTH);
const bodyField = buildTextField(MAX_CAMPAIGN_BODY_LENGTH);

// An absent or empty filter selects everyone, so the object is strict: a misspelt filter is
// refused instead of widening the campaign.
const segmentField = z.strictObject({
  statuses: z.array(z.enum(PROSPECT_STATUSES)).max(PROSPECT_STATUSES.length).optional(),
  model_ids: z.array(idField).max(MAX_FILTER_VALUE_COUNT).optional(),
  last_contact: z.enum(LAST_CONTACT_FILTERS).nullish(),
  region_ids: z.array(idField).max(MAX_FILTER_VALUE_COUNT).optional(),
  consent_channels: z.array(channelField).max(CAMPAIGN_CHANNELS.length).optional(),
});

export const recipientCountSchema = z.object({
  channel: channelField,
  segment: segmentField.default({}),
});

export const createCampaignSchema = recipientCountSchema.extend({
  id: idField.optional(),
  name: nameField,
  subject: subjectField.default(''),
  body: bodyField.default(''),
});

export const updateCampaignSchema = z
  .object({
    name: nameField,
    channel: channelField,
    segment: segmentField,
    subject: subjectField,
    body: bodyField,
  })
  .partial();

export const campaignListQuerySchema = pageQuerySchema.extend({
  state: z.enum(CAMPAIGN_STATES).optional(),
});
