import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDaysToDate, getCurrentDate } from '@showlane/domain/common/dates';
import { listMeasures } from '@showlane/domain/reports/metrics';
import { KPI_METRICS } from '@showlane/domain/reports/metricSets';
import fc from 'fast-check';
import filter from 'lodash/filter.js';
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import {
  createColleague,
  createProspect,
  createRegion,
  createUser,
  postRecord,
} from '../support/factories.js';
import { createSale, markLost } from '../support/pipelineFactories.js';
import { createDealerTeam, fetchReport } from '../support/reportFactories.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext({ REQUESTS_PER_MINUTE: '100000' });
const director = await createUser(context, { role: 'director' });
const admin = await createUser(context, { role: 'admin' });

const MEASURES = listMeasures(KPI_METRICS);
const DEALER_TIME_ZONES = ['Europe/Dublin', 'Pacific/Auckland', 'America/Los_Angeles'];
const PERIOD = {
  from: addDaysToDate(getCurrentDate('UTC'), -2),
  to: addDaysToDate(getCurrentDate('UTC'), 2),
};

/** Creates three dealers in two regions, each with a manager and three salespeople. */
async function createTeams() {
  const regions = [await createRegion(context), await createRegion(context)];
  return Promise.all(
    DEALER_TIME_ZONES.map(async (timeZone, index) => {
      const { dealer, manager, salesperson } = await createDealerTeam(context, {
        parent_id: regions[index % regions.length].id,
        time_zone: timeZone,
      });
      const people = [
        salesperson,
        await createColleague(context, manager),
        await createColleague(context, manager),
      ];
      return { dealer, manager, people, activePeople: [...people], prospects: [] };
    }),
  );
}

const findSuccessor = (team, prospect) =>
  team.activePeople.find(({ id }) => id !== prospect.ownerId);

// Each operation calls the API, and records on `prospect` the credit that the reports should show.
const OPERATIONS = {
  async win(team, prospect) {
    if (prospect.outcome) return;
    await createSale(context, team.manager, prospect);
    Object.assign(prospect, { outcome: 'won', closedOwnerId: prospect.ownerId });
  },
  async lose(team, prospect) {
    if (prospect.outcome) return;
    await markLost(team.manager, prospect);
    Object.assign(prospect, { outcome: 'lost', closedOwnerId: prospect.ownerId });
  },
  async reopen(team, prospect) {
    if (!prospect.outcome) return;
    await postRecord(team.manager, `/prospects/${prospect.id}/reopen`);
    prospect.outcome = null;
  },
  async reassign(team, prospect) {
    const successor = findSuccessor(team, prospect);
    if (!successor) return;
    await postRecord(team.manager, '/prospects/reassign', {
      prospect_ids: [prospect.id],
      owner_id: successor.id,
    });
    prospect.ownerId = successor.id;
  },
  async deactivateOwner(team, prospect) {
    const { ownerId } = prospect;
    const successor = findSuccessor(team, prospect);
    if (!successor) return;
    const response = await admin.api.patch(`/users/${ownerId}`, {
      active: false,
      successor_id: successor.id,
    });
    assert.equal(response.status, 200);
    team.activePeople = team.activePeople.filter(({ id }) => id !== ownerId);
    for (const owned of filter(team.prospects, { ownerId, outcome: null }))
      owned.ownerId = successor.id;
  },
};

const historyArbitrary = fc.record({
  teamIndex: fc.nat(DEALER_TIME_ZONES.length - 1),
  personIndex: fc.nat(),
  operations: fc.array(fc.constantFrom(...Object.keys(OPERATIONS)), { minLength: 2, maxLength: 6 }),
});

async function applyHistory(teams, { teamIndex, personIndex, operations }) {
  const team = teams[teamIndex];
  const owner = team.activePeople[personIndex % team.activePeople.length];
  const { id } = await createProspect(owner);
  const prospect = { id, firstOwnerId: owner.id, ownerId: owner.id, outcome: null };
  team.prospects.push(prospect);
  for (const operation of operations) await OPERATIONS[operation](team, prospect);
}

/** Fetches one level, and asserts that its rows add up to its totals. */
async function fetchLevel(orgId) {
  const report = await fetchReport(director, 'kpis', { ...PERIOD, org_id: orgId });
  for (const measure of MEASURES) {
    assert.equal(
      sumBy(report.rows, (row) => Number(row[measure])),
      Number(report.totals[measure]),
      measure,
    );
  }
  return report;
}

/** Fetches the level below a row of `parentReport`, and asserts that its totals equal that row. */
async function drillDown(parentReport, orgId) {
  const report = await fetchLevel(orgId);
  const parentRow = parentReport.rows.find(({ id }) => id === orgId);
  assert.deepEqual(pick(report.totals, MEASURES), pick(parentRow, MEASURES));
  return report;
}

function assertCredit(dealerReport, { people, prospects }) {
  for (const { id } of people) {
    const rows = filter(dealerReport.rows, { id });
    const countClosed = (outcome) => filter(prospects, { outcome, closedOwnerId: id }).length;
    assert.equal(sumBy(rows, 'prospect_count'), filter(prospects, { firstOwnerId: id }).length);
    assert.equal(sumBy(rows, 'sales_count'), countClosed('won'));
    assert.equal(sumBy(rows, 'won_count'), countClosed('won'));
    assert.equal(sumBy(rows, 'lost_count'), countClosed('lost'));
  }
}

test('rows add up at every level after reassignments, reopenings and deactivations', async () => {
  const property = fc.asyncProperty(
    fc.array(historyArbitrary, { minLength: 6, maxLength: 12 }),
    async (histories) => {
      const teams = await createTeams();
      for (const history of histories) await applyHistory(teams, history);

      const nationalReport = await fetchLevel(director.org_id);
      for (const team of teams) {
        const regionReport = await drillDown(nationalReport, team.dealer.parent_id);
        assertCredit(await drillDown(regionReport, team.dealer.id), team);
      }
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 8 });
});
