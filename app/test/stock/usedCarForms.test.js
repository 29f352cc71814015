import { screen } from '@testing-library/react-native';
import { DROP_CONNECTION, FakeApiError } from '../support/fakeApiErrors';
import { fillField, pressButton } from '../support/renderApp';
import {
  APPRAISER_EMAIL,
  buildUsedCar,
  fillCarForm,
  openStockTab,
  openUsedCar,
} from './stockFixtures';

async function openNewCarForm(cars = []) {
  const { fakeApi } = await openStockTab({ cars, email: APPRAISER_EMAIL });
  await pressButton('Add car');
  return fakeApi;
}

async function submitDuplicateOf(storedCar) {
  const fakeApi = await openNewCarForm([storedCar]);
  fakeApi.setHandler('POST /used-cars', () => {
    throw new FakeApiError(409, 'duplicate_vin', {
      field_errors: { vin: 'duplicate_vin' },
      record: storedCar,
    });
  });
  await fillCarForm();
  await pressButton('Save car');
  return fakeApi;
}

describe('UsedCarArrivalScreen', () => {
  it('explains a VIN that has the letter O', async () => {
    await openNewCarForm();

    await fillCarForm({ VIN: 'WVWZZZAUZKW12345O' });
    await pressButton('Save car');

    expect(await screen.findByText(/never has I, O or Q/)).toBeOnTheScreen();
  });

  it('requires an asking price for a car in stock', async () => {
    await openNewCarForm();

    await fillCarForm({ 'Asking price': '' });
    await pressButton('Save car');

    expect(await screen.findByText('A car for sale needs an asking price.')).toBeOnTheScreen();
  });

  it('links a duplicate VIN to the stored car', async () => {
    await submitDuplicateOf(buildUsedCar());

    await pressButton(/Open this car/);

    expect(await screen.findByText('WVWZZZAUZKW123456')).toBeOnTheScreen();
  });

  it("restocks a sold car's record once confirmed", async () => {
    const soldCar = buildUsedCar({ status: 'sold' });
    const fakeApi = await submitDuplicateOf(soldCar);
    fakeApi.setHandler('POST /used-cars/:id/restock', () => soldCar);

    await pressButton('Bring it back');

    await screen.findByText('Car saved');
    expect(fakeApi.listRequests(`POST /used-cars/${soldCar.id}/restock`)).toHaveLength(1);
  });

  it('keeps the typed values when the save fails', async () => {
    const fakeApi = await openNewCarForm();
    fakeApi.setHandler('POST /used-cars', () => DROP_CONNECTION);

    await fillCarForm();
    await pressButton('Save car');

    await screen.findByText(/can’t be reached/);
    expect(screen.getByDisplayValue('wvw zzzauz kw123456')).toBeOnTheScreen();
  });
});

describe('UsedCarEditScreen', () => {
  async function editAskingPrice(car) {
    const { fakeApi } = await openUsedCar(car, APPRAISER_EMAIL);
    await pressButton('Edit car');
    await fillField('Asking price', '13950');
    return fakeApi;
  }

  async function saveEdit(fakeApi) {
    await pressButton('Save changes');
    await screen.findByText('Changes saved');
    return fakeApi.listRequests('PATCH /used-cars/:id').at(-1).body;
  }

  it('sends only the changed field, with its previous value', async () => {
    const fakeApi = await editAskingPrice(buildUsedCar({ appraisal: '12000.00' }));

    expect(await saveEdit(fakeApi)).toEqual({
      asking: '13950.00',
      previous_values: { asking: '14950.00' },
    });
  });

  it("overwrites a colleague's change on the save after the conflict", async () => {
    const car = buildUsedCar({ appraisal: null });
    const fakeApi = await editAskingPrice(car);
    const record = { ...car, asking: '14500.00' };
    fakeApi.setHandler('PATCH /used-cars/:id', ({ body }, callPrevious) => {
      if (body.previous_values.asking === record.asking) return callPrevious();
      throw new FakeApiError(409, 'edit_conflict', {
        field_errors: { asking: 'changed_elsewhere' },
        record,
      });
    });
    await pressButton('Save changes');
    await screen.findByRole('alert');

    expect((await saveEdit(fakeApi)).previous_values).toEqual({ asking: '14500.00' });
  });
});
