import { act, screen } from '@testing-library/react-native';
import { FakeApiError } from '../support/fakeApiErrors';
import { fillField, pressButton, pressControl, renderSignedInApp } from '../support/renderApp';
import { startFakeApi } from '../support/startFakeApi';

const MANAGER_EMAIL = 'manager@showlane.test';
const OPTIONS = {
  channel_errors: {},
  regions: [],
  postal_sender: null,
  sample_opt_out_url: 'https://example.com/u/Xk4Tq9Lm2Rw7',
};

async function openCampaignList({ channelErrors = {}, campaignValues } = {}) {
  const fakeApi = await startFakeApi();
  const campaign = {
    ...OPTIONS,
    id: 'campaign-1',
    org_id: fakeApi.getUser(MANAGER_EMAIL).org_id,
    name: 'Open weekend',
    channel: 'sms',
    state: 'draft',
    segment: {},
    body: 'Hello {name}',
    models: [],
    recipient_count: 2,
    sent_count: 0,
    failed_count: 0,
    skipped_count: 0,
    failed_messages: [],
    created_at: '2027-01-04T10:00:00Z',
    ...campaignValues,
  };
  fakeApi.setHandler('GET /campaigns', () => ({ items: [campaign], next_cursor: null }));
  fakeApi.setHandler('GET /campaigns/:id', () => campaign);
  fakeApi.setHandler('POST /campaigns', () => campaign);
  fakeApi.setHandler('PATCH /campaigns/:id', () => campaign);
  fakeApi.setHandler('GET /campaigns/options', () => ({
    ...OPTIONS,
    channel_errors: channelErrors,
  }));
  fakeApi.setHandler('POST /campaigns/recipient-count', () => ({ recipient_count: 2 }));

  const services = await renderSignedInApp(fakeApi, { email: MANAGER_EMAIL });
  await pressControl('tab', 'More');
  await pressButton(/^Campaigns/);
  return { fakeApi, services };
}

async function writeSms(body) {
  await pressButton('New campaign');
  await fillField('Campaign name', 'Spring offer');
  await pressControl('radio', 'SMS');
  await pressButton('Next');
  await fillField('Text', body);
}

describe('the campaign builder', () => {
  it('names the character that forces UCS-2', async () => {
    await openCampaignList();

    await writeSms('We’re open');

    expect(await screen.findByText(/The curly apostrophe \(’\)/)).toBeOnTheScreen();
  });

  it('replaces typographic punctuation on request', async () => {
    await openCampaignList();
    await writeSms('We’re open');

    await pressButton('Replace');

    expect(await screen.findByDisplayValue("We're open")).toBeOnTheScreen();
  });

  it('refuses an SMS that the name and link take over the limit', async () => {
    await openCampaignList();
    await writeSms('a'.repeat(600));

    await pressButton('Review');

    expect(await screen.findByText(/this is over 4 segments/)).toBeOnTheScreen();
  });

  it('saves a draft that has no text yet', async () => {
    await openCampaignList();
    await writeSms('');

    await pressButton('Save draft');

    expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
  });

  it('keeps the filters of a draft that is renamed', async () => {
    const { fakeApi } = await openCampaignList({
      campaignValues: { segment: { statuses: ['won'] } },
    });
    await pressButton(/Open weekend/);
    await pressButton('Edit');

    await fillField('Campaign name', 'Owners’ weekend');
    await pressButton('Save draft');

    await screen.findByText('Draft saved');
    expect(fakeApi.listRequests('PATCH /campaigns/:id')[0].body).toMatchObject({
      name: 'Owners’ weekend',
      segment: { statuses: ['won'] },
    });
  });

  it('asks before discarding an unsaved message', async () => {
    await openCampaignList();
    await writeSms('Open all weekend');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the text when saving fails', async () => {
    const { fakeApi } = await openCampaignList();
    fakeApi.setHandler('POST /campaigns', () => {
      throw new FakeApiError(503, 'service_unavailable');
    });
    await writeSms('Open all weekend');

    await pressButton('Review');

    expect(await screen.findByText(/unavailable for a moment/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Open all weekend')).toBeOnTheScreen();
  });
});

describe('a campaign', () => {
  it('cannot be sent on a channel that is not configured', async () => {
    await openCampaignList({ channelErrors: { sms: 'sms_not_configured' } });

    await pressButton(/Open weekend/);

    await screen.findByText(/SMS isn’t set up/);
    await screen.findByText('2 recipients');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('warns before retrying a message that may have arrived', async () => {
    await openCampaignList({
      campaignValues: { state: 'sent', failed_count: 2, unconfirmed_count: 1 },
    });
    await pressButton(/Open weekend/);

    await pressButton('Retry 2 failed');

    expect(await screen.findByText(/could get it twice/)).toBeOnTheScreen();
  });

  it('is deleted as a draft after confirmation', async () => {
    const { fakeApi } = await openCampaignList();
    fakeApi.setHandler('DELETE /campaigns/campaign-1', () => ({}));
    await pressButton(/Open weekend/);

    await pressButton('Delete draft');
    await screen.findByText('Delete this draft?');
    await pressButton('Delete draft');

    expect(await screen.findByText('Draft deleted')).toBeOnTheScreen();
  });

  it('says that it needs a connection', async () => {
    const { services } = await openCampaignList();

    await act(async () => services.network.setReachable(false));

    expect(await screen.findByText(/this needs a connection/)).toBeOnTheScreen();
  });
});
