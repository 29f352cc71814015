import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/renderApp';
import { openConfigurator, openModelPicker, openQuote } from './quoteTestSupport';

const EXTRA_NAMES = ['Tow bar', 'Exhaust', 'Panoramic roof', 'Winter pack'];

const getExtra = (name) => screen.getByRole('checkbox', { name: new RegExp(`^${name}`) });
const findTotal = (total) =>
  screen.findByRole('button', { name: `Total ${total}. Show the breakdown` });

describe('ModelPickerScreen', () => {
  it('lists the model of interest first', async () => {
    await openModelPicker();

    const [firstCard] = await screen.findAllByRole('button', { name: /from €/ });

    expect(firstCard).toHaveAccessibleName(/^Terra.*Interested$/);
  });

  it('filters by body style', async () => {
    await openModelPicker();

    await pressControl('radio', 'Saloon');

    expect(screen.getByRole('button', { name: /from €/ })).toHaveAccessibleName(/^Lumo/);
  });
});

describe('ModelComparisonScreen', () => {
  it('allows no fourth model', async () => {
    await openModelPicker();
    await pressButton('Compare models');

    await pressControl('checkbox', 'Corso');

    expect(screen.getByRole('checkbox', { name: 'Pico' })).toBeDisabled();
  });
});

describe('ConfiguratorScreen', () => {
  it('updates the total without a request', async () => {
    const { fakeApi } = await openConfigurator();

    await pressControl('checkbox', /^Tow bar/);

    expect(screen.getByRole('button', { name: /^Total €38,200.00/ })).toBeOnTheScreen();
    expect(fakeApi.listRequests('GET /catalogue')).toHaveLength(1);
  });

  it('disables a conflicting extra and names the conflict', async () => {
    await openConfigurator();

    await pressControl('checkbox', /^Tow bar/);

    expect(getExtra('Exhaust')).toBeDisabled();
    expect(getExtra('Exhaust')).toHaveTextContent(/Not available with Tow bar/);
  });

  it('swaps the trim to reach an extra that it excludes', async () => {
    await openConfigurator();

    await pressButton('Swap to Panoramic roof');
    await screen.findByText('New total');
    await pressButton('Swap');

    expect(await findTotal('€43,250.00')).toBeOnTheScreen();
  });

  it('offers a swap back to the quoted car at its quoted total', async () => {
    await openQuote({ option_ids: ['Base', 'Tow bar'], total: '35000.00' });
    await pressButton('Revise');
    await pressButton(/^Change the options/);
    await pressControl('checkbox', /^Tow bar/);
    await findTotal('€36,900.00');
    await pressControl('checkbox', /^Exhaust/);

    await pressButton('Swap to Tow bar');

    await screen.findByText('New total');
    expect(screen.getByText('€35,000.00')).toBeOnTheScreen();
  });

  it('re-renders only the extras whose state a toggle changes', async () => {
    await openConfigurator();
    await findTotal('€36,900.00');
    // React gives a host element new props only when its owner renders.
    const previousProps = EXTRA_NAMES.map((name) => getExtra(name).props);

    await pressControl('checkbox', /^Tow bar/);
    await findTotal('€38,200.00');

    const renderedNames = EXTRA_NAMES.filter(
      (name, index) => getExtra(name).props !== previousProps[index],
    );
    expect(renderedNames).toEqual(['Tow bar', 'Exhaust']);
  });

  it('returns to the standard car on Reset', async () => {
    await openConfigurator();
    await pressControl('radio', /^Sport/);

    await pressButton(/breakdown$/);
    await pressButton('Reset');
    await screen.findByText('Start this car again?');
    await pressButton('Reset');

    expect(await findTotal('€36,900.00')).toBeOnTheScreen();
  });
});
