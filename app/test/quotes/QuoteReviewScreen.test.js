import { screen } from '@testing-library/react-native';
import { DROP_CONNECTION, FakeApiError } from '../support/fakeApiErrors';
import { fillField, pressButton } from '../support/renderApp';
import { buildQuote, openReview } from './quoteTestSupport';

/** Saves while the server's total is 37,400 and the app's is 36,900. */
async function saveWithStaleTotal() {
  const { fakeApi } = await openReview();
  fakeApi.setHandler('POST /quotes', ({ body: { expected_total } }, callPrevious) => {
    if (expected_total === '37400.00') return callPrevious();
    throw new FakeApiError(409, 'total_changed', { expected_total, total: '37400.00' });
  });
  await pressButton('Save quote');
  return fakeApi;
}

describe('QuoteReviewScreen', () => {
  it("starts with the offer on the prospect's trade-in", async () => {
    await openReview({
      trade_ins: [
        {
          id: 'golf',
          year: 2019,
          make: 'Volkswagen',
          model: 'Golf',
          mileage_km: 64000,
          status: 'appraised',
          trade_in_offer: '12000.00',
        },
      ],
    });

    expect(await screen.findByLabelText('Allowance')).toHaveDisplayValue('12000');
  });

  it('words a negative balance as due to the customer', async () => {
    await openReview();

    await fillField('Allowance', '37000,50');

    expect(await screen.findAllByText('Due to you')).not.toHaveLength(0);
    expect(screen.getAllByText('€100.50')).not.toHaveLength(0);
  });

  it('sends nothing while the discount exceeds the total', async () => {
    const { fakeApi } = await openReview();

    await fillField('Dealer discount', '40000');
    await pressButton('Save quote');

    expect(await screen.findByText('This is more than the car’s total.')).toBeOnTheScreen();
    expect(fakeApi.listRequests('POST /quotes')).toEqual([]);
  });

  it('shows both totals when the price has changed', async () => {
    await saveWithStaleTotal();

    expect(await screen.findByText(/was €36,900.00.*is €37,400.00/)).toBeOnTheScreen();
  });

  it('saves at the new total once the user accepts it', async () => {
    await saveWithStaleTotal();

    await pressButton('Save at €37,400.00');

    expect(await screen.findByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
  });

  it('saves nothing when the user declines the new total', async () => {
    const fakeApi = await saveWithStaleTotal();

    await pressButton('Review again');

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    expect(fakeApi.listRequests('POST /quotes')).toHaveLength(1);
  });

  it('repeats the same id after a lost answer', async () => {
    const { fakeApi } = await openReview();
    fakeApi.setHandler('POST /quotes', () => DROP_CONNECTION);
    await pressButton('Save quote');
    await screen.findByText(/^Saving a quote needs a connection/);
    fakeApi.setHandler('POST /quotes', ({ body }) => buildQuote(body));

    await pressButton('Save quote');
    await screen.findByRole('button', { name: 'Share PDF' });

    const [first, second] = fakeApi.listRequests('POST /quotes');
    expect(second.body.id).toBe(first.body.id);
  });
});
