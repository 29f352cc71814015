import { subMinutes } from 'date-fns/subMinutes';
import { BUSY_DEALER_CODE } from '../dealerProfiles.js';
import { toEmailLocalPart } from '../people.js';
import { listStaff } from '../seedUsers.js';
import { buildScheduledHistory } from './buildScheduledHistory.js';
import { generateHistories } from './generateHistories.js';
import { buildHistory } from './history.js';
import { listFeaturedProspects } from './listFeaturedProspects.js';

const DUPLICATES_PER_DEALER = 2;

// The rest of the first salesperson's open prospects. Their next steps fill the coming week.
const UPCOMING_PROSPECTS = [
  ['referral', 'TERRA', '09:30', { created: -12, contacted: -12, nextStep: 1 }],
  ['campaign', 'LUMO', '16:00', { created: -11, contacted: -10, nextStep: 3 }],
  ['phone', 'PORTO', '11:00', { created: -10, contacted: -10, followedUp: -1, nextStep: 2 }],
  ['web', 'TERRA', '15:00', { created: -10, contacted: -10, nextStep: 1 }],
  ['walk_in', 'LUMO', '14:30', { created: -11, contacted: -11, followedUp: -4, nextStep: 3 }],
  ['fleet', 'PORTO', '10:00', { created: -13, contacted: -12, followedUp: -1, nextStep: 4 }],
  ['web', 'PICO', '11:30', { created: -15, contacted: -15, followedUp: -6, nextStep: 6 }],
  ['phone', 'LUMO-TOURER', null, { created: -19, contacted: -19 }],
  ['web', 'PICO', '12:00', { created: -9, contacted: -9, testDrive: 1 }],
  ['walk_in', 'TERRA', '10:30', { created: -10, contacted: -10, testDrive: 3 }],
  ['phone', 'LUMO-TOURER', '13:00', { created: -12, contacted: -12, testDrive: 5 }],
  ['web', 'LUMO', '14:00', { created: -14, contacted: -13, testDrive: -7, nextStep: 4 }],
  ['walk_in', 'TERRA', '15:00', { created: -16, contacted: -16, quoted: -6, nextStep: 2 }],
  ['referral', 'PICO', '16:30', { created: -18, contacted: -18, quoted: -12, nextStep: 5 }],
  ['fleet', 'PORTO', '15:00', { created: -21, contacted: -20, quoted: -8, nextStep: 6 }],
  ['web', 'LUMO', '12:30', { created: -27, contacted: -27, quoted: -19, nextStep: 7 }],
];

function buildFeaturedHistories({ clock, catalogue }, scope) {
  const namedHistories = listFeaturedProspects(clock).map(({ modelCode, ...values }) =>
    buildHistory({
      ...scope,
      model: catalogue.modelsByCode[modelCode],
      email: `${toEmailLocalPart(values.name)}@example.com`,
      ...values,
    }),
  );
  const upcomingHistories = UPCOMING_PROSPECTS.map(([source, modelCode, plannedTime, days]) =>
    buildScheduledHistory(clock, {
      ...scope,
      source,
      model: catalogue.modelsByCode[modelCode],
      plannedTime,
      days,
    }),
  );
  return [...namedHistories, ...upcomingHistories];
}

/** A colleague's test drives for today, of which the first is overdue. */
function buildTestDriveHistories({ clock, catalogue }, scope) {
  return [
    ['Owen Daly', 'CORSO', subMinutes(clock.now, 75), 'out'],
    ['Marta Kowalska', 'TERRA', clock.getInstant(0, '14:00'), 'booked'],
    ['Fintan Roche', 'PICO', clock.getInstant(0, '15:15'), 'booked'],
  ].map(([name, modelCode, start, state]) => {
    const days = { created: -3, contacted: -3, testDrive: 0 };
    const history = buildScheduledHistory(clock, {
      ...scope,
      name,
      source: 'phone',
      model: catalogue.modelsByCode[modelCode],
      days,
    });
    return { ...history, testDrive: { ...history.testDrive, start, state } };
  });
}

/** Open prospects who enquired again, and whom a colleague recorded a second time. */
function buildDuplicateHistories({ clock, users }, dealer, histories) {
  const owner = listStaff(users, dealer, 'sales').at(-1);
  return histories
    .filter((history) => history.dealer === dealer && history.owner !== owner && !history.outcome)
    .slice(0, DUPLICATES_PER_DEALER)
    .map(({ name, phone, model }) =>
      buildScheduledHistory(clock, {
        dealer,
        owner,
        name,
        phone,
        model,
        source: 'web',
        days: { created: -1 },
      }),
    );
}

/** Builds every history. Scripted ones come first, so that they keep their booking times. */
export function buildHistories(context) {
  const { dealers, users } = context;
  const dealer = dealers.find(({ code }) => code === BUSY_DEALER_CODE);
  const [featuredOwner, colleague] = listStaff(users, dealer, 'sales');
  const generatedHistories = generateHistories(context).filter(
    ({ owner, outcome }) => owner !== featuredOwner || outcome,
  );

  return [
    ...buildFeaturedHistories(context, { dealer, owner: featuredOwner }),
    ...buildTestDriveHistories(context, { dealer, owner: colleague }),
    ...generatedHistories,
    ...dealers.flatMap((anyDealer) =>
      buildDuplicateHistories(context, anyDealer, generatedHistories),
    ),
  ];
}
