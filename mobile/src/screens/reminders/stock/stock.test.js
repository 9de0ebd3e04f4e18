import { screen, waitFor } from '@testing-library/react-native';

import { StockEditorScreen } from './StockEditorScreen';
import { StockScreen } from './StockScreen';
import { addDose, addScheduledMedicine } from '../../../../test/factories/careLog';
import { buildDosage, listValues } from '../../../../test/factories/record';
import { launchSignedInServices } from '../../../../test/launchServices';
import { pressButtons } from '../../../../test/recordScreens';
import { renderApp } from '../../../../test/renderApp';
import { PREVIOUS_ROUTE, renderScreen } from '../../../../test/renderScreen';

let services;
let medicine;

const saveCount = (quantity) => services.stock.saveCount(medicine, { quantity, unit: 'Tbl.' });
const renderStock = () =>
  renderScreen(StockScreen, { services, params: { medicineId: medicine.id } });

async function submitEditor(type, label, text) {
  const params = { medicineId: medicine.id, type };
  const { user } = await renderScreen(StockEditorScreen, { services, params });
  await user.paste(await screen.findByLabelText(label), text);
  await pressButtons(user, 'Save');
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T07:00'), advanceTimers: true });
  services = await launchSignedInServices();
  medicine = await addScheduledMedicine(services, buildDosage());
});

afterEach(() => jest.useRealTimers());

describe('the editor', () => {
  it.each(['29,5', '29½', '29.5 Tabletten'])('counts %j in the unit of the doses', async (text) => {
    await submitEditor('count', 'Left now', text);

    await waitFor(() =>
      expect(listValues(services, 'stock')).toMatchObject([{ quantity: 29.5, unit: 'tablets' }]),
    );
  });

  it.each([
    ['1.000', /without a thousands separator/],
    ['100 ml', /same unit as the stock/],
    ['0', /more than 0/],
    ['100001', /at most 100000/],
  ])('refuses a pack of %j', async (text, message) => {
    await saveCount(5);

    await submitEditor('pack', 'In this pack', text);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe('the stock’s screen', () => {
  it.each([
    [9, '9 tablets · enough until 20 January'],
    [200, '200 tablets · enough until 30 July'],
    [400, 'Enough for more than a year'],
    [0, 'Not enough for the dose today'],
  ])('describes a stock of %d', async (quantity, caption) => {
    await saveCount(quantity);

    await renderStock();

    expect(await screen.findByText(caption)).toBeOnTheScreen();
  });

  it.each([
    ['2 tablets', /More was taken than you counted/],
    ['20 drops', /“20 drops” was recorded/],
  ])('explains why it has no figure after %s', async (amount, caption) => {
    await saveCount(1);
    await addDose(services, medicine, '2027-01-12T08:00', { amount });

    await renderStock();

    expect(await screen.findByText(caption)).toBeOnTheScreen();
  });

  it('deletes a pack that was added by mistake', async () => {
    await saveCount(5);
    await services.stock.addPack(medicine, { quantity: 20, unit: 'Tbl.' });
    const { user } = await renderStock();

    await pressButtons(user, /^Delete the pack of 20 tablets/, 'Delete');

    expect(await screen.findByText('5 days left')).toBeOnTheScreen();
  });

  it('closes after the stock is deleted', async () => {
    await saveCount(5);
    const { user, getCurrentRoute } = await renderStock();

    await pressButtons(user, 'Stop tracking the stock', 'Delete');

    await waitFor(() => expect(getCurrentRoute().name).toBe(PREVIOUS_ROUTE.name));
  });
});

it('lists a low stock on Home', async () => {
  await saveCount(9);

  await renderApp(services);

  expect(
    await screen.findByRole('button', { name: 'Cetirizine is running low' }),
  ).toHaveTextContent(/9 days left/);
});
