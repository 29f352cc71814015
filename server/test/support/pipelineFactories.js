import assert from 'node:assert/strict';
import { addDaysToDate, getCurrentDate } from '@showlane/domain/common/dates';
import { generateEmailAddress, generateMobileNumber } from './campaignFactories.js';
import { createModel } from './catalogueFactories.js';
import { createColleague, createProspect, createUser, insertRow, postRecord } from './factories.js';

/** Creates a dealer's manager and two salespeople, the first with a prospect. */
export async function createSalesTeam(context, prospectValues = {}) {
  const salesperson = await createUser(context);
  const [manager, colleague, prospect] = await Promise.all([
    createColleague(context, salesperson, { role: 'manager', name: 'Orla Brennan' }),
    createColleague(context, salesperson),
    createProspect(salesperson, {
      phone: generateMobileNumber(),
      email: generateEmailAddress(),
      ...prospectValues,
    }),
  ]);
  return { salesperson, manager, colleague, prospect };
}

/** Inserts a call that the prospect's owner has planned for a far future date. */
export const insertActivity = (context, prospect, values = {}) =>
  insertRow(context, 'activities', {
    prospect_id: prospect.id,
    dealer_id: prospect.dealer_id,
    owner_id: prospect.owner_id,
    user_id: prospect.owner_id,
    created_by: prospect.owner_id,
    type: 'call',
    due_at: '2099-01-15T09:00:00Z',
    ...values,
  });

/** Marks `prospect` won with a new model for 20,000, and returns the sale. */
export async function createSale(context, user, prospect) {
  const model = await createModel(context);
  const body = { model_id: model.id, amount: '20000' };
  return (await postRecord(user, `/prospects/${prospect.id}/mark-won`, body)).sale;
}

export const markLost = (user, prospect, body = { lost_reason: 'price' }) =>
  postRecord(user, `/prospects/${prospect.id}/mark-lost`, body);

export const closeAsDuplicate = (manager, duplicate, keptProspect) =>
  postRecord(manager, `/prospects/${duplicate.id}/close-as-duplicate`, {
    duplicate_of_id: keptProspect.id,
  });

/** Returns the dealer's KPI totals from a week ago to tomorrow. */
export async function fetchKpiTotals(manager) {
  const currentDate = getCurrentDate('UTC');
  const response = await manager.api.get('/reports/kpis', {
    org_id: manager.org_id,
    from: addDaysToDate(currentDate, -7),
    to: addDaysToDate(currentDate, 1),
  });
  assert.equal(response.status, 200);
  return response.body.totals;
}
