import { isSunday, parseISO } from 'date-fns';
import { BUSY_DEALER_CODE } from './dealerProfiles.js';
import { insertRows } from './insertRows.js';
import { generateId, pickInteger } from './random.js';
import { listStaff } from './seedUsers.js';

const MEETING_DAY_COUNT = 14;
const MEETING_TIME = '08:45';
const ACTIONS_PER_MEETING = 2;
const OPEN_ACTION_COUNT = 3;

const ACTION_TEXTS = [
  'Ring everyone whose quote runs out this week',
  'Confirm Saturday’s test drives',
  'Chase the two finance approvals',
  'Move the Terra demonstrator to the forecourt',
  'Review prices on cars over 60 days in stock',
  'Give every open prospect a next step',
  'Ask this month’s buyers for a referral',
];

// A flag with a salespersonIndex is against that salesperson, and otherwise against the dealer.
const FLAGS = [
  {
    dealerCode: BUSY_DEALER_CODE,
    day: -2,
    area: 'first_contact_minutes',
    note: 'Web leads are waiting too long for a first call. Please put someone on the inbox each morning.',
  },
  {
    dealerCode: BUSY_DEALER_CODE,
    salespersonIndex: 1,
    day: -4,
    area: 'next_step_rate',
    note: 'Several open prospects have nothing planned. Give each one a next step by Friday.',
  },
  {
    dealerCode: 'AIRSIDE',
    day: -6,
    area: 'test_drive_rate',
    note: 'Offer every walk-in a drive before talking about price.',
  },
  {
    dealerCode: 'LIMERICK',
    day: -11,
    area: 'conversion_rate',
    note: 'Go through last month’s lost sales with the team and send me what you find.',
  },
  {
    dealerCode: BUSY_DEALER_CODE,
    salespersonIndex: 0,
    day: -30,
    doneDay: -21,
    area: 'follow_up_rate',
    note: 'Clear the overdue calls before taking new leads.',
  },
  {
    dealerCode: 'WATERFORD',
    day: -45,
    doneDay: -38,
    area: 'other',
    note: 'Enter registration dates on the day of handover.',
  },
];

/** Builds a meeting for each working day before today, newest first. Only the newest actions are open. */
function buildMeetings({ clock, users }, dealer) {
  const [manager] = listStaff(users, dealer, 'manager');
  const team = ['sales', 'used_sales'].flatMap((role) => listStaff(users, dealer, role));
  const days = Array.from({ length: MEETING_DAY_COUNT }, (_, index) => -1 - index).filter(
    (day) => !isSunday(parseISO(clock.getDate(day))),
  );

  const buildAction = (day, index) => ({
    id: generateId(),
    dealer_id: dealer.id,
    meeting_date: clock.getDate(day),
    owner_id: team[index % team.length].id,
    text: ACTION_TEXTS[index % ACTION_TEXTS.length],
    done_at: index < OPEN_ACTION_COUNT ? null : clock.pickBusinessInstant(day),
  });
  const actions = days.flatMap((day, dayIndex) =>
    Array.from({ length: ACTIONS_PER_MEETING }, (_, index) =>
      buildAction(day, dayIndex * ACTIONS_PER_MEETING + index),
    ),
  );
  const listReviewedActions = (date) =>
    actions.filter((action) =>
      action.done_at ? action.meeting_date === date : action.meeting_date <= date,
    );

  const notes = days.map((day, dayIndex) => ({
    dealer_id: dealer.id,
    date: clock.getDate(day),
    results_date: clock.getDate(days[dayIndex + 1] ?? day - 1),
    targets: team.map(({ id }) => ({
      user_id: id,
      activity_count: pickInteger(1, 3),
      test_drive_count: 1,
      quote_count: pickInteger(1, 2),
      sales_count: 1,
    })),
    actions: listReviewedActions(clock.getDate(day)).map(({ id }) => id),
    created_by: manager.id,
    created_at: clock.getInstant(day, MEETING_TIME),
  }));
  return { notes, actions };
}

function buildFlag(
  { clock, users, dealers },
  { dealerCode, salespersonIndex, day, doneDay, ...flag },
) {
  const dealer = dealers.find(({ code }) => code === dealerCode);
  const salesperson = listStaff(users, dealer, 'sales')[salespersonIndex];
  const owner = salesperson ?? listStaff(users, dealer, 'manager')[0];
  const director = users.find(({ email }) => email === 'director@showlane.test');
  const completion = doneDay && {
    state: 'done',
    done_by: owner.id,
    done_at: clock.pickBusinessInstant(doneDay),
  };
  return {
    ...flag,
    ...(salesperson ? { target_user_id: salesperson.id } : { target_org_id: dealer.id }),
    dealer_id: dealer.id,
    source_org_id: director.org_id,
    created_by: director.id,
    created_at: clock.pickBusinessInstant(day),
    state: 'open',
    ...completion,
  };
}

export async function seedManagement(context) {
  const { transaction, dealers } = context;
  for (const dealer of dealers) {
    const { notes, actions } = buildMeetings(context, dealer);
    await insertRows(transaction, 'meeting_notes', notes);
    await insertRows(transaction, 'meeting_actions', actions.toReversed());
  }
  await insertRows(
    transaction,
    'improvement_flags',
    FLAGS.map((flag) => buildFlag(context, flag)),
  );
}
