import { act, screen, waitFor } from '@testing-library/react-native';

import { CareLogScreen } from './CareLogScreen';
import { IntakeEditorScreen } from './IntakeEditorScreen';
import { MedicineDayScreen } from './MedicineDayScreen';
import { TemperatureEditorScreen } from './TemperatureEditorScreen';
import {
  addAsNeededMedicine,
  addDose,
  addTemperature,
  buildDoseFields,
} from '../../../../test/factories/careLog';
import {
  addEntry,
  buildVersion,
  listValues,
  mergeVersions,
} from '../../../../test/factories/record';
import { launchSignedInServices, restartServices } from '../../../../test/launchServices';
import { pickDateOrTime } from '../../../../test/pickDateOrTime';
import { pressButtons } from '../../../../test/recordScreens';
import { renderScreen } from '../../../../test/renderScreen';

let services;
let medicine;

const renderCareLog = (params) =>
  renderScreen(CareLogScreen, {
    services,
    name: 'CareLog',
    params: { personId: 'self', ...params },
  });
const getPrintedHtml = () => services.adapters.printer.createPdf.mock.lastCall[0];

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-02-01T00:20'), advanceTimers: true });
  services = await launchSignedInServices();
  medicine = await addAsNeededMedicine(services);
});

afterEach(() => jest.useRealTimers());

describe('the care log', () => {
  it('shows the phone that recorded a dose', async () => {
    const fields = buildDoseFields(medicine, '2027-01-31T22:10');
    await mergeVersions(services, [buildVersion('intake', fields)]);

    await renderCareLog();

    expect(await screen.findByRole('button', { name: '22:10' })).toHaveTextContent(
      /5 ml.*Other phone/,
    );
  });

  it('flags a dose that two phones gave too close together', async () => {
    await addDose(services, medicine, '2027-01-31T22:10');
    await addDose(services, medicine, '2027-01-31T22:40');

    await renderCareLog();

    expect(await screen.findByRole('button', { name: /Too soon/ })).toHaveTextContent(/22:40/);
  });

  it('says that it lacks other phones’ entries while sync is off', async () => {
    await renderCareLog();

    expect(await screen.findByText(/entries from other phones aren’t shown/)).toBeOnTheScreen();
  });

  it('finds an episode in a month that is not loaded', async () => {
    await addTemperature(services, '2026-08-03T20:00', 39.4);
    services = await restartServices(services);
    const { user, getCurrentRoute } = await renderCareLog();

    await pressButtons(user, 'Look further back', '3 August 2026');

    expect(getCurrentRoute().params).toMatchObject({ firstDate: '2026-08-03' });
  });

  it('shares its entries as a PDF, with the user’s text escaped', async () => {
    await addTemperature(services, '2027-01-31T22:00', 39.4);
    await addDose(services, medicine, '2027-01-31T22:10', { medicineName: '<b>' });
    const { user } = await renderCareLog();

    await pressButtons(user, 'Share as PDF');

    await waitFor(() => expect(getPrintedHtml()).toMatch(/<svg.*39\.4\s°C.*&lt;b&gt;.*5 ml/s));
    expect(getPrintedHtml()).not.toContain('<b>');
  });

  it('opens the booking for the policyholder', async () => {
    const { user, getCurrentRoute } = await renderCareLog();

    await pressButtons(user, 'See a doctor');

    expect(getCurrentRoute()).toEqual({ name: 'BookVisit', params: { personId: 'self' } });
  });

  it('offers no visit for a person who is not on the contract', async () => {
    const person = await addEntry(services, 'person');

    await renderCareLog({ personId: person.id });

    await screen.findByText('Temperature');
    expect(screen.queryByRole('button', { name: /See a doctor/ })).toBeNull();
  });
});

describe('a day of the history', () => {
  const renderDay = () =>
    renderScreen(MedicineDayScreen, {
      services,
      params: { medicineId: medicine.id, date: '2027-01-20' },
    });

  it('opens an as-needed dose for correction', async () => {
    const dose = await addDose(services, medicine, '2027-01-20T22:10');
    const { user, getCurrentRoute } = await renderDay();

    await pressButtons(user, '22:10');

    expect(getCurrentRoute()).toEqual({ name: 'IntakeEditor', params: { entryId: dose.id } });
  });

  it('adds a dose on that day', async () => {
    const { user, getCurrentRoute } = await renderDay();

    await pressButtons(user, 'Log a dose');

    expect(getCurrentRoute().params).toEqual({ medicineId: medicine.id, date: '2027-01-20' });
  });
});

describe('the temperature editor', () => {
  async function saveText(text) {
    const params = { personId: 'self' };
    const { user } = await renderScreen(TemperatureEditorScreen, { services, params });
    await user.paste(screen.getByLabelText('Temperature in °C'), text);
    await pressButtons(user, 'Save');
  }

  it('saves a temperature with a decimal comma', async () => {
    await saveText('38,9');

    await waitFor(() =>
      expect(listValues(services, 'temperature')).toMatchObject([
        { celsius: 38.9, date: '2027-02-01' },
      ]),
    );
  });

  it('names the cause of an implausible value', async () => {
    await saveText('389');

    expect(await screen.findByText(/decimal point seems to be missing/)).toBeOnTheScreen();
  });
});

describe('the dose editor', () => {
  let dose;

  const renderEditor = () =>
    renderScreen(IntakeEditorScreen, { services, params: { entryId: dose.id } });

  beforeEach(async () => {
    dose = await addDose(services, medicine, '2027-02-01T00:15');
  });

  it('reads a time before midnight as last month’s', async () => {
    const { user } = await renderEditor();

    await pickDateOrTime(user, /^Time/, '23:50');
    await pressButtons(user, 'Save');

    const takenAt = new Date('2027-01-31T23:50').toISOString();
    await waitFor(() => expect(listValues(services, 'intake')).toMatchObject([{ takenAt }]));
  });

  it('refuses a time in the future', async () => {
    const { user } = await renderEditor();

    await pickDateOrTime(user, /^Time/, '00:30');
    await pressButtons(user, 'Save');

    expect(await screen.findByText('This time is in the future.')).toBeOnTheScreen();
  });

  it('warns when the new time is too close to another dose', async () => {
    await addDose(services, medicine, '2027-01-31T18:00');
    const { user } = await renderEditor();

    await pickDateOrTime(user, /^Time/, '23:50');

    expect(await screen.findByText(/The doses are 5.h 50.min apart/)).toBeOnTheScreen();
  });

  it('does not warn of the dose itself', async () => {
    await renderEditor();

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('deletes the dose after a confirmation', async () => {
    const { user } = await renderEditor();

    await pressButtons(user, 'Delete');
    await user.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));

    await waitFor(() => expect(listValues(services, 'intake')).toEqual([]));
  });

  it('says so when another phone has deleted the dose meanwhile', async () => {
    const { user } = await renderEditor();
    await act(() => services.careLog.deleteEntry(dose));

    await user.paste(screen.getByLabelText('Amount'), '4 ml');
    await pressButtons(user, 'Save');

    expect(await screen.findByText(/deleted on another phone/)).toBeOnTheScreen();
  });
});
