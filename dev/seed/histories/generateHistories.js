import range from 'lodash/range.js';
import { HISTORY_DAY_COUNT } from '../createSeedClock.js';
import { pickBoolean, pickInteger, pickWeightedKey } from '../random.js';
import { listStaff } from '../seedUsers.js';
import { buildScheduledHistory } from './buildScheduledHistory.js';

const DAILY_LEAD_PROBABILITY = { sales: 0.36, used_sales: 0.3 };
// January first. Irish demand peaks with the new number plates of January and July.
const DEMAND_BY_MONTH = [1.45, 1.15, 1.05, 0.9, 0.85, 1.1, 1.35, 0.95, 0.85, 0.75, 0.8, 1.05];
const SOURCE_WEIGHTS = { walk_in: 32, web: 30, phone: 16, referral: 10, campaign: 8, fleet: 4 };
const MODEL_WEIGHTS = { TERRA: 30, PICO: 26, LUMO: 17, 'LUMO-TOURER': 12, PORTO: 9, CORSO: 6 };

function pickStepDays({ createdDay, source, model, skill }) {
  const isAnsweredSameDay = source === 'walk_in' || pickBoolean(0.72 * skill);
  let day = createdDay + (isAnsweredSameDay ? 0 : pickInteger(1, 3));
  const advanceDay = (maxDayCount) => (day += pickInteger(1, maxDayCount));

  const days = { created: createdDay, contacted: day };
  if (model && pickBoolean(0.5 * skill)) days.testDrive = advanceDay(7);
  if (model && pickBoolean(('testDrive' in days ? 0.75 : 0.35) * skill))
    days.quoted = advanceDay(4);
  if (pickBoolean(0.75 * skill)) days.followedUp = advanceDay(8);
  days.closed = advanceDay(18);

  const lastPastDay = Math.max(...Object.values(days).filter((stepDay) => stepDay < 0));
  if (pickBoolean(0.85 * skill)) days.nextStep = Math.max(lastPastDay + 1, pickInteger(-2, 6));
  return days;
}

function getWinProbability(days, model) {
  if (!model) return 0.3;
  if (!('quoted' in days)) return 0;
  return 'testDrive' in days ? 0.62 : 0.42;
}

function generateOwnerHistories({ clock, catalogue }, dealer, owner) {
  const skill = (dealer.skill * pickInteger(85, 115)) / 100;
  const hasLead = (day) =>
    pickBoolean(
      DAILY_LEAD_PROBABILITY[owner.role] * DEMAND_BY_MONTH[clock.getMonth(day) - 1] * skill,
    );

  return range(-HISTORY_DAY_COUNT, 0)
    .filter(hasLead)
    .map((createdDay) => {
      const source = pickWeightedKey(SOURCE_WEIGHTS);
      const model =
        owner.role === 'sales' ? catalogue.modelsByCode[pickWeightedKey(MODEL_WEIGHTS)] : null;
      const days = pickStepDays({ createdDay, source, model, skill });
      const closedStatus = pickBoolean(getWinProbability(days, model)) ? 'won' : 'lost';
      return buildScheduledHistory(clock, { dealer, owner, source, model, days, closedStatus });
    });
}

/** Generates every salesperson's prospects up to yesterday. */
export const generateHistories = (context) =>
  context.dealers.flatMap((dealer) =>
    Object.keys(DAILY_LEAD_PROBABILITY)
      .flatMap((role) => listStaff(context.users, dealer, role))
      .flatMap((owner) => generateOwnerHistories(context, dealer, owner)),
  );
