import { act, screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';

import { BeihilfeClaimScreen } from './BeihilfeClaimScreen';
import { BeihilfeScreen } from './BeihilfeScreen';
import { BeihilfeSettingsScreen } from './BeihilfeSettingsScreen';
import { fillFields, pressButton } from '../../../test/accessActions';
import { buildTariff } from '../../../test/factories/account';
import { FAMILY_NOW, launchInsuredFamily, readSharedFile } from '../../../test/insuredFamily';
import { renderScreen } from '../../../test/renderScreen';

const OPTICIAN = {
  provider: 'Optik Lenz',
  personId: 'self',
  amountCents: 24_000,
  invoiceDate: '2026-02-02',
};
const DOCTOR = {
  provider: 'Dr. Sommer',
  personId: 'mila',
  amountCents: 18_420,
  invoiceDate: '2027-01-04',
};
const FILED = { beihilfeFiledDate: '2027-01-05' };

let family;
const renderFamilyScreen = (Component, params) =>
  renderScreen(Component, { services: family.services, params });
const getBeihilfe = (id) => family.getRow(id).shares.beihilfe;

beforeEach(async () => {
  jest.useFakeTimers({ now: FAMILY_NOW, advanceTimers: true });
  family = await launchInsuredFamily();
});

afterEach(() => jest.useRealTimers());

describe('the list', () => {
  it('sums what is expected for the selected invoices', async () => {
    await family.addSent(OPTICIAN);
    await family.addKept(DOCTOR);

    await renderFamilyScreen(BeihilfeScreen);

    expect(await screen.findByText('€315.36')).toBeVisible();
  });

  it('marks a sum that lacks an amount', async () => {
    await family.addSent(OPTICIAN);
    await family.addSent({ ...DOCTOR, amountCents: null });

    await renderFamilyScreen(BeihilfeScreen);

    expect(await screen.findByText('over €168.00')).toBeVisible();
  });

  it('says that the deadline of an invoice without dates may be earlier', async () => {
    await family.addSent({ ...DOCTOR, invoiceDate: null });

    await renderFamilyScreen(BeihilfeScreen);

    expect(await screen.findByText(/the deadline may end before/)).toBeVisible();
  });

  it('warns of a near deadline', async () => {
    await family.addSent(OPTICIAN);

    await renderFamilyScreen(BeihilfeScreen);

    expect(await screen.findByText('File Optik Lenz by 2 February.')).toBeVisible();
  });

  it('lists an overdue invoice without selecting it', async () => {
    await family.addSent({ ...OPTICIAN, invoiceDate: '2025-12-01' });

    await renderFamilyScreen(BeihilfeScreen);

    expect(await screen.findByRole('checkbox', { name: /deadline passed/ })).not.toBeChecked();
  });

  it('does not select an invoice that arrives while it is open', async () => {
    await renderFamilyScreen(BeihilfeScreen);

    await act(() => family.addKept(DOCTOR));

    expect(await screen.findByRole('checkbox', { name: /Dr. Sommer/ })).not.toBeChecked();
  });

  it('says that an invoice without a person is not listed', async () => {
    await family.addSent({ amountCents: 100 });

    await renderFamilyScreen(BeihilfeScreen);

    expect(await screen.findByText(/One invoice isn’t listed/)).toBeVisible();
  });

  it('marks only the selected invoices as filed', async () => {
    const [opticianId, doctorId] = [await family.addSent(OPTICIAN), await family.addSent(DOCTOR)];
    const { user } = await renderFamilyScreen(BeihilfeScreen);
    await user.press(await screen.findByRole('checkbox', { name: /Dr. Sommer/ }));

    await pressButton(user, 'Mark 1 as filed');

    await waitFor(() => expect(getBeihilfe(opticianId).state).toBe('filed'));
    expect(getBeihilfe(doctorId).state).toBe('toFile');
  });

  it('undoes the marking', async () => {
    const id = await family.addSent(OPTICIAN);
    const { user } = await renderFamilyScreen(BeihilfeScreen);
    await pressButton(user, 'Mark 1 as filed');

    await pressButton(user, 'Undo');

    await waitFor(() => expect(getBeihilfe(id).state).toBe('toFile'));
  });

  it('opens the payment of a waiting invoice', async () => {
    const id = await family.addSent({ ...DOCTOR, ...FILED });
    const { user, getCurrentRoute } = await renderFamilyScreen(BeihilfeScreen);
    await user.press(await screen.findByRole('tab', { name: 'Waiting · 1' }));

    await pressButton(user, /Dr. Sommer/);

    expect(getCurrentRoute()).toEqual({ name: 'BeihilfeClaim', params: { id, stage: 'paid' } });
  });
});

describe('the archive', () => {
  async function shareArchive() {
    const { user } = await renderFamilyScreen(BeihilfeScreen);
    await pressButton(user, 'Share the documents');
    await waitFor(() => expect(family.services.adapters.sharing.shareFile).toHaveBeenCalled());
    return unzipSync(readSharedFile(family.services));
  }

  it('holds the list and the pages of sent and kept invoices', async () => {
    await family.addSent(OPTICIAN);
    await family.addKept({ ...DOCTOR, provider: '../Dr. Sommer' });

    expect(Object.keys(await shareArchive())).toEqual([
      'List of invoices.csv',
      '01-01 Optik Lenz.jpg',
      '02-01 ..-Dr. Sommer.jpg',
    ]);
  });

  it('lists the amounts, and no private note', async () => {
    await family.addKept({ ...DOCTOR, privateNote: 'Too expensive' });

    const text = strFromU8((await shareArchive())['List of invoices.csv']);

    expect(text.split('\r\n')[1]).toBe(
      '1;04.01.2027;;Mila;Dr. Sommer;;184,20;80;147,36;01-01 Dr. Sommer.jpg',
    );
  });

  it('is not shared, and leaves no file, if a page cannot be downloaded', async () => {
    await family.addSent(OPTICIAN);
    const { files, server, sharing } = family.services.adapters;
    server.onGet(/\/submissions\/.+\/files\/\d+/).networkError();
    const { user } = await renderFamilyScreen(BeihilfeScreen);

    await pressButton(user, 'Share the documents');

    expect(await screen.findByText(/Check your connection/)).toBeVisible();
    expect(sharing.shareFile).not.toHaveBeenCalled();
    expect(files.temporaryFiles.size).toBe(0);
  });

  it('names an invoice whose pages are on another phone', async () => {
    await family.services.invoices.updateInvoice('queued-elsewhere', DOCTOR);
    const { user } = await renderFamilyScreen(BeihilfeScreen);

    await pressButton(user, 'Share the documents');

    expect(await screen.findByText(/“Dr. Sommer” aren’t on this phone/)).toBeVisible();
  });
});

describe("an invoice's claim", () => {
  it('saves the expected payment unless it is changed', async () => {
    const id = await family.addSent({ ...DOCTOR, ...FILED });
    const { user } = await renderFamilyScreen(BeihilfeClaimScreen, { id, stage: 'paid' });

    await pressButton(user, 'Save');

    await waitFor(() => expect(getBeihilfe(id).state).toBe('paid'));
    expect(getBeihilfe(id).receivedCents).toBe(14_736);
  });

  it('corrects a payment', async () => {
    const id = await family.addSent({ ...DOCTOR, ...FILED, beihilfePaidCents: 14_736 });
    const { user } = await renderFamilyScreen(BeihilfeClaimScreen, { id });
    await fillFields(user, { 'Paid by Beihilfe': '140,-' });

    await pressButton(user, 'Save');

    await waitFor(() => expect(getBeihilfe(id).shortfallCents).toBe(736));
  });

  it.each([
    ['To file', 'toFile'],
    ['Filed', 'filed'],
    ['Not claiming', 'waived'],
  ])('returns a paid claim to "%s"', async (name, state) => {
    const id = await family.addSent({ ...DOCTOR, ...FILED, beihilfePaidCents: 14_736 });
    const { user } = await renderFamilyScreen(BeihilfeClaimScreen, { id });
    await user.press(await screen.findByRole('radio', { name }));

    await pressButton(user, 'Save');

    await waitFor(() => expect(getBeihilfe(id).state).toBe(state));
  });

  it('keeps a payment that arrives while only the rate is being changed', async () => {
    const id = await family.addSent({ ...DOCTOR, ...FILED });
    const { user } = await renderFamilyScreen(BeihilfeClaimScreen, { id });
    await fillFields(user, { 'Rate for this invoice, in %': '50' });
    await act(() => family.services.invoices.updateInvoice(id, { beihilfePaidCents: 9210 }));

    await pressButton(user, 'Save');

    await screen.findByText('Beihilfe claim saved');
    expect(getBeihilfe(id)).toMatchObject({ expectedCents: 9210, receivedCents: 9210 });
  });

  it('changes the rate of this invoice', async () => {
    const id = await family.addSent(DOCTOR);
    const { user } = await renderFamilyScreen(BeihilfeClaimScreen, { id });
    await fillFields(user, { 'Rate for this invoice, in %': '50' });

    await pressButton(user, 'Save');

    await waitFor(() => expect(getBeihilfe(id).expectedCents).toBe(9210));
  });
});

describe('the settings', () => {
  async function saveSettings(valuesByLabel, answer) {
    const { user } = await renderFamilyScreen(BeihilfeSettingsScreen);
    await fillFields(user, valuesByLabel);
    await pressButton(user, 'Save');
    if (answer) await pressButton(user, answer);
    await screen.findByText('Rates and deadline saved');
  }

  it('move the deadlines', async () => {
    const id = await family.addSent(OPTICIAN);

    await saveSettings({ 'Deadline, in months': '36' });

    expect(getBeihilfe(id).deadline).toBe('2029-02-02');
  });

  it('apply a new rate only to later invoices', async () => {
    const earlierId = await family.addSent(DOCTOR);
    await saveSettings({ 'Rate for Mila, in %': '50' }, 'Only for new invoices');

    const laterId = await act(() => family.addSent(DOCTOR));

    expect([earlierId, laterId].map((id) => getBeihilfe(id).expectedCents)).toEqual([14_736, 9210]);
  });

  it('keep the rate of an earlier submission without details', async () => {
    family = await launchInsuredFamily({ account: { tariff: buildTariff() } });
    const id = await family.addSent(null);

    await saveSettings({ 'Rate for Erika, in %': '50' }, 'Only for new invoices');

    expect(family.getRow(id).shares.rates.beihilfePercent).toBe(70);
  });

  it('apply a new rate to the unfiled invoices on request', async () => {
    const ids = [await family.addSent(DOCTOR), await family.addSent({ ...DOCTOR, ...FILED })];

    await saveSettings({ 'Rate for Mila, in %': '50' }, 'Use the new rate');

    expect(ids.map((id) => getBeihilfe(id).expectedCents)).toEqual([9210, 14_736]);
  });
});
