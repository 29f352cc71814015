import {
  createCampaign,
  DEALER_POSTAL_ADDRESS,
} from '../../server/test/support/campaignFactories.js';
import {
  createColleague,
  createDealer,
  createRegion,
  createUser,
} from '../../server/test/support/factories.js';
import {
  createFlag,
  insertMeetingAction,
  insertPastMeeting,
} from '../../server/test/support/managementFactories.js';
import { createNewsItem } from '../../server/test/support/newsFactories.js';
import { insertSale } from '../../server/test/support/reportFactories.js';
import { test } from '../support/fixtures.js';
import { openMeetingView } from '../support/meetingSteps.js';
import { saveScreenshotWithText } from '../support/screenshotSteps.js';

const SALESPERSON_NAME = 'Caoimhe Ní Mhuircheartaigh-Fitzgerald';
const DEALER_NAME = 'Aurel Carrick-on-Shannon Commercial Vehicle Centre';
const LONG_SENTENCE =
  'Ring every customer whose finance agreement ends before the July registration plate';

test.use({ isSeeded: false });

async function createTeam(backend) {
  const region = await createRegion(backend, { name: 'Border, Midlands and North-West' });
  const dealer = await createDealer(backend, {
    name: DEALER_NAME,
    parent_id: region.id,
    postal_address: DEALER_POSTAL_ADDRESS,
  });
  const salesperson = await createUser(backend, { name: SALESPERSON_NAME, org_id: dealer.id });
  const manager = await createColleague(backend, salesperson, {
    role: 'manager',
    name: 'Bartholomew Featherstonehaugh',
  });
  const director = await createUser(backend, { role: 'director', org_id: region.id });
  return { salesperson, manager, director };
}

test("a director's screens with long names and seven-digit revenue", async ({ app, backend }) => {
  const { salesperson, director } = await createTeam(backend);
  await insertSale(backend, salesperson, { sold_at: new Date(), amount: '1234567.00' });
  await createFlag(director, {
    target_user_id: salesperson.id,
    note: `${LONG_SENTENCE}. `.repeat(4),
  });
  await app.signIn(director);
  await saveScreenshotWithText(app, SALESPERSON_NAME, 'management-today-director-long-text');
  await app.pressButton(/^Caoimhe/);
  await saveScreenshotWithText(app, 'Raised by', 'management-flag-long-text');
  await app.pressButton('Back');

  await app.openMenuItem('Reports');
  await app.pressButton(/^Aurel Carrick/);
  await app.pressButton(/^Caoimhe/);
  await saveScreenshotWithText(app, 'Pipeline', 'reports-dashboard-long-text');
  await app.openMenuItem('Team monitor');
  await saveScreenshotWithText(app, 'Whole team', 'reports-team-long-text');
  await app.openMenuItem('Report generator');
  await app.pressButton('New report');
  await app.pressButton('Run report');
  await saveScreenshotWithText(app, 'Total', 'reports-result-long-text');
});

test("a manager's screens with long names and titles", async ({ app, backend }) => {
  const { salesperson, manager } = await createTeam(backend);
  await insertMeetingAction(backend, await insertPastMeeting(backend, manager), salesperson, {
    text: LONG_SENTENCE,
  });
  await createCampaign(manager, { name: LONG_SENTENCE, channel: 'email' });
  await createNewsItem(manager, { title: LONG_SENTENCE });
  await app.signIn(manager);
  await saveScreenshotWithText(app, 'Team today', 'management-today-manager-long-text');
  await app.pressButton(/^Daily meeting/);
  await openMeetingView(app, 'Actions');
  await app.saveScreenshot('management-meeting-long-text');
  await app.pressButton('Close');

  await app.pressButton(/^Ring every customer/);
  await saveScreenshotWithText(app, /^Demonstrators reach/, 'news-article-long-text');
  await app.pressButton('Back');
  await app.openMenuItem('Settings');
  await app.saveScreenshot('account-settings-long-text');
  await app.openMenuItem('Campaigns');
  await saveScreenshotWithText(app, 'Not sent yet', 'campaigns-list-long-text');
  await app.pressButton(/^Ring every customer/);
  await saveScreenshotWithText(app, '0 recipients', 'campaigns-detail-long-text');
});
