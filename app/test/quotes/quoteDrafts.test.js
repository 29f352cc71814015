import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from '../support/renderApp';
import { buildQuote, openConfigurator, openQuote, openReview } from './quoteTestSupport';

/** Starts on a saved quote, types a discount in its revision, and goes back to the prospect. */
async function leaveRevisionUnsaved() {
  await pressButton('Revise');
  await pressButton(/^Change the deal/);
  await fillField('Dealer discount', '500');
  await screen.findAllByText('€36,400.00');
  await pressButton('Back');
  await screen.findByRole('button', { name: 'Share PDF' });
  await pressButton('Back');
}

describe('a quote draft', () => {
  it('is removed once the quote is saved', async () => {
    await openReview();
    await pressButton('Save quote');
    await screen.findByRole('button', { name: 'Share PDF' });

    await pressButton('Back');

    await screen.findByRole('button', { name: 'Configure' });
    expect(screen.queryByText(/^Draft/)).toBeNull();
  });

  it('is kept while another quote is revised', async () => {
    await openConfigurator({ quotes: [buildQuote()] });
    await pressControl('checkbox', /^Tow bar/);
    await pressButton('Back');
    await screen.findByText('Choose a model');
    await pressButton('Back');
    await pressButton(/Q-1001 · /);

    await leaveRevisionUnsaved();

    expect(await screen.findByText('Draft · revises Q-1001')).toBeOnTheScreen();
    expect(screen.getByText('€38,200.00')).toBeOnTheScreen();
  });

  it('reopens at the quoted price when it revises a valid quote for a withdrawn model', async () => {
    await openQuote({ model_id: 'withdrawn' });
    await leaveRevisionUnsaved();

    await pressButton(/Draft · /);

    expect(await screen.findByText(/^Keeps Q-1001’s prices/)).toBeOnTheScreen();
  });
});
