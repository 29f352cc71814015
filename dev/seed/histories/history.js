// A history is one prospect and everything that happened to it. Each seed file derives its own
// table's rows from the same histories, which keeps the tables consistent with each other.
import {
  generateMobileNumber,
  generateName,
  generatePostalAddress,
  toEmailLocalPart,
} from '../people.js';
import { generateId, pickBoolean, pickInteger } from '../random.js';

/**
 * Completes `values` with an id and contact details.
 *
 * - `owner`, `dealer`, `source`, `createdAt`: required.
 * - `model`: the model of interest. A used-car customer has none.
 * - `activities`: `[{ type, dueAt, note, isDone }]`.
 * - `testDrive`: `{ bookedAt, start, state }`.
 * - `quote`: `{ day, createdAt, optionCodes, adjustments }`; the last two are optional.
 * - `tradeIn`: a car from usedCarModels.js.
 * - `outcome`: `{ status, day, closedAt }`, once won or lost.
 */
export function buildHistory({ name = generateName(), ...values }) {
  return {
    id: generateId(),
    name,
    phone: generateMobileNumber(),
    email: pickBoolean(0.85) ? `${toEmailLocalPart(name)}${pickInteger(1, 999)}@example.com` : null,
    postalAddress: pickBoolean(0.55) ? generatePostalAddress(values.dealer.town) : null,
    consentChannels: ['email', 'sms', 'post'].filter(() => pickBoolean(0.6)),
    activities: [],
    ...values,
  };
}

/** Returns the columns that tie a child row to its prospect. */
export const getScopeColumns = ({ id, dealer, owner }) => ({
  prospect_id: id,
  dealer_id: dealer.id,
  owner_id: owner.id,
});

export const isWon = (history) => history.outcome?.status === 'won';
