import { screen } from '@testing-library/react-native';
import { DROP_CONNECTION } from '../support/fakeApiErrors';
import { pressButton } from '../support/renderApp';
import { openQuote, WITHDRAWN_OPTION } from './quoteTestSupport';

describe('QuoteScreen', () => {
  it('shows a 9.5% discount to the cent', async () => {
    await openQuote({
      campaign_id: 'winter',
      campaign_name: 'Winter event',
      discount_pct: '9.50',
      total: '33394.50',
    });

    expect(await screen.findByText('Winter event, 9.5%')).toBeOnTheScreen();
    expect(screen.getByText('− €3,505.50')).toBeOnTheScreen();
  });

  it('says that a quote has expired', async () => {
    await openQuote({ valid_until: '2020-01-31' });

    expect(await screen.findByText('Expired 31 Jan 2020')).toBeOnTheScreen();
  });

  it('names what is no longer offered when an expired quote is revised', async () => {
    await openQuote({ valid_until: '2020-01-31', options: [WITHDRAWN_OPTION] });

    await pressButton('Revise');

    expect(await screen.findByText('No longer offered, so left out: Roof box.')).toBeOnTheScreen();
  });

  it('says that a campaign has ended when its quote is revised', async () => {
    await openQuote({
      valid_until: '2020-01-31',
      campaign_id: 'winter',
      campaign_name: 'Winter event',
    });

    await pressButton('Revise');

    expect(await screen.findByText(/Winter event no longer applies/)).toBeOnTheScreen();
  });

  it('reports a PDF that cannot be downloaded', async () => {
    const { fakeApi } = await openQuote();
    fakeApi.setHandler('GET /quotes/:id/pdf', () => DROP_CONNECTION);

    await pressButton('Share PDF');

    expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
  });
});
