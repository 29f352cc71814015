import { getCurrentDate } from '@showlane/domain/common/dates';
import { findAdjustmentErrors } from '@showlane/domain/quotes/quoteSchemas';
import isEmpty from 'lodash/isEmpty.js';
import { createRecordOnce } from '../../database/createRecordOnce.js';
import { ConflictError, FieldError } from '../../http/errors.js';
import { findLogo, getBranding } from '../branding/brandingQueries.js';
import {
  advanceProspectStatus,
  assertProspectOpen,
  lockWritableProspect,
} from '../prospects/prospectService.js';
import { priceRequestedCar } from './priceRequestedCar.js';
import { getQuote, insertQuote } from './quoteQueries.js';

async function getRevisableQuote(transaction, quoteId, prospect) {
  const quote = await getQuote(transaction, quoteId);
  if (quote.prospect_id !== prospect.id) throw new FieldError({ supersedes_id: 'unknown_record' });
  if (quote.superseded_by_id) {
    throw new ConflictError('quote_superseded', `Quote ${quoteId} already has a revision`, {
      reference: quote.superseded_by_reference,
    });
  }
  return quote;
}

function assertExpectedTotal(total, expectedTotal) {
  if (!expectedTotal || expectedTotal === total) return;
  throw new ConflictError(
    'total_changed',
    `total ${total} differs from expected_total ${expectedTotal}`,
    {
      total,
      expected_total: expectedTotal,
    },
  );
}

async function issueQuote(transaction, user, { expected_total: expectedTotal, ...input }) {
  const prospect = await lockWritableProspect(transaction, input.prospect_id);
  assertProspectOpen(prospect);

  const revisedQuote =
    input.supersedes_id && (await getRevisableQuote(transaction, input.supersedes_id, prospect));
  const date = getCurrentDate(user.time_zone);
  const pricing = await priceRequestedCar(transaction, { input, revisedQuote, date });
  assertExpectedTotal(pricing.total, expectedTotal);

  const adjustmentErrors = findAdjustmentErrors(input, pricing.total);
  if (!isEmpty(adjustmentErrors)) throw new FieldError(adjustmentErrors);

  await advanceProspectStatus(transaction, prospect, 'quoted');
  return insertQuote(transaction, {
    ...input,
    ...pricing,
    dealer_id: prospect.dealer_id,
    owner_id: prospect.owner_id,
    created_by: user.id,
  });
}

export async function createQuote(transaction, user, input) {
  const { id, isCreated } = await createRecordOnce(
    transaction,
    { table: 'quotes', id: input.id, user },
    () => issueQuote(transaction, user, input),
  );
  return { record: await getQuote(transaction, id), isCreated };
}

/** Returns `{ quote, branding, logo }`: all that the PDF needs from the database. */
export async function getBrandedQuote(transaction, id) {
  const quote = await getQuote(transaction, id);
  const branding = await getBranding(transaction, quote.dealer_id);
  return { quote, branding, logo: await findLogo(transaction, branding.logo_id) };
}
