import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMergedEntry } from '../../../../test/factories/conflicts';
import { mergeFirstPair } from '../../../../test/factories/duplicatePeople';
import {
  addEntry,
  buildAttachment,
  getEntries,
  storeAttachment,
} from '../../../../test/factories/record';
import { buildVaccinationReminder } from '../../../../test/factories/reminders';
import { launchSignedInServices, restartServices } from '../../../../test/launchServices';
import { pickDateOrTime } from '../../../../test/pickDateOrTime';
import { openRecord, pressButtons } from '../../../../test/recordScreens';
import { renderScreen } from '../../../../test/renderScreen';
import { launchSyncedDevice, syncDevices } from '../../../../test/syncDevices';
import { SELF_PERSON_ID, updateEntries } from '../../../domain/record/entries';
import { buildSeriesMerge } from '../../../domain/record/vaccinationEdits';
import { listVaccineSeries } from '../../../domain/record/vaccinations';
import { PersonEditorScreen } from '../editors/PersonEditorScreen';
import { VaccinationEditorScreen } from '../editors/VaccinationEditorScreen';
import { EntryListScreen } from '../EntryListScreen';

jest.mock('@noble/hashes/argon2.js', () => require('../../../../test/fakes/argon2'));

const personId = SELF_PERSON_ID;
const CONTINUE = 'Save and go to next date';

let services;

beforeEach(async () => {
  services = await launchSignedInServices();
});

const listDoses = () => [...services.record.store.getState().entries.vaccination.values()];
const listVaccines = () =>
  listDoses()
    .map(({ value }) => value.vaccine)
    .sort();
const countSeries = () => listVaccineSeries(listDoses()).length;
const addDose = (vaccine, fields) => addEntry(services, 'vaccination', { vaccine, ...fields });
const renderList = () =>
  renderScreen(EntryListScreen, { services, params: { personId, section: 'vaccination' } });
const renderEditor = (params = { personId }) =>
  renderScreen(VaccinationEditorScreen, { services, name: 'VaccinationEditor', params });
const waitUntilClosed = () =>
  waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen());

describe('the list', () => {
  it('shows two spellings as one series whose due date is fulfilled', async () => {
    await addDose('COVID-19', { date: '2021-05-01', nextDue: '2021-06-01' });
    await addDose('Covid 19', { date: '2021-06-05' });

    await renderList();

    expect(
      screen.getAllByText(/covid|overdue|last on/i).map(({ props }) => props.children),
    ).toEqual(['Covid 19', 'Last on 5\u00A0June 2021']);
  });

  it('shows both of two disputed dates', async () => {
    const savedEntries = [
      buildMergedEntry('vaccination', [{ date: '2020-03-03' }, { date: '2021-03-03' }]),
    ];
    services.record.store.setState(({ entries }) => ({
      entries: updateEntries(entries, { savedEntries }),
    }));

    await renderList();

    expect(screen.getByText(/3 March 2020\sor Last on 3 March 2021/)).toBeOnTheScreen();
  });

  it('counts a dose that was entered twice once', async () => {
    await addDose('TBE', { date: '2020-03-02' });
    await addDose('FSME', { date: '2020-03-02' });

    await renderList();

    expect(screen.getByLabelText('1 dose recorded')).toBeOnTheScreen();
  });

  it('does not call the second entry of a dose its next dose', async () => {
    await addDose('TBE', { date: '2020-03-02', nextDue: '2020-04-06' });
    await addDose('FSME', { date: '2020-03-02' });

    await openRecord(services, /Erika/, /Vaccinations/, /TBE/, /^FSME/);

    expect(await screen.findByRole('heading', { name: 'FSME' })).toBeOnTheScreen();
    expect(screen.queryByText('Next dose given')).not.toBeOnTheScreen();
  });

  it('leads to an earlier dose', async () => {
    await addDose('TBE', { date: '2020-03-02' });
    await addDose('FSME', { date: '2020-04-06' });

    await openRecord(services, /Erika/, /Vaccinations/, /FSME/, /2 March 2020/);

    expect(await screen.findByText('Next dose given')).toBeOnTheScreen();
  });
});

describe('merging', () => {
  async function addMergedDoses() {
    const doses = [await addDose('Encepur'), await addDose('TBE', { date: '2021-01-04' })];
    await services.record.applyEdit([doses[0].id], (entries, author) =>
      buildSeriesMerge(entries, { personId, vaccines: ['Encepur', 'TBE'] }, author),
    );
    return doses;
  }

  it('makes one series of two', async () => {
    await addDose('Encepur');
    await addDose('TBE', { date: '2021-01-04' });

    await openRecord(services, /Erika/, /Vaccinations/, /TBE/, /^Merge with/, /Encepur/, 'Merge');

    expect(await screen.findByText('Other doses')).toBeOnTheScreen();
  });

  it('includes later doses under either name', async () => {
    await addMergedDoses();

    await addDose('encepur', { date: '2022-01-04' });
    await addDose('FSME', { date: '2023-01-04' });

    expect(countSeries()).toBe(1);
  });

  it('outlasts an edit of each dose', async () => {
    for (const { id } of await addMergedDoses()) {
      const { user } = await renderEditor({ entryId: id });
      await pressButtons(user, 'Booster', 'Save');
      await waitUntilClosed();
      screen.unmount();
    }

    expect(countSeries()).toBe(1);
  });

  it('is undone in the editor of a dose', async () => {
    const [dose] = await addMergedDoses();
    const { user } = await renderEditor({ entryId: dose.id });

    await pressButtons(user, 'List “Encepur” separately', 'Booster', 'Save');
    await waitUntilClosed();

    expect(countSeries()).toBe(2);
  });
});

describe('the editor', () => {
  async function enterTwoVaccines() {
    const { user } = await renderEditor();
    await pressButtons(user, '6-in-1');
    await user.press(screen.getByRole('checkbox', { name: 'Rotavirus' }));
    return user;
  }

  it('offers the person’s own vaccines first, and each once', async () => {
    await addDose('FSME');

    await renderEditor();

    expect(
      screen.getAllByText(/^(FSME|TBE|Influenza.*)$/).map(({ props }) => props.children),
    ).toEqual(['FSME', 'Influenza (flu)']);
  });

  it('saves each vaccine of a date, and the dose only for the first', async () => {
    const user = await enterTwoVaccines();
    await pickDateOrTime(user, /^Date/, '2021-10-21');

    await pressButtons(user, '1st dose', CONTINUE);

    await screen.findByLabelText('Picker');
    expect(listDoses().map(({ value }) => value)).toMatchObject([
      { vaccine: 'Rotavirus', date: '2021-10-21', dose: null },
      { vaccine: '6-in-1', date: '2021-10-21', dose: '1st dose' },
    ]);
  });

  it('restores every chosen vaccine after a restart', async () => {
    await enterTwoVaccines();
    screen.unmount();
    services = await restartServices(services);

    await renderEditor();

    expect(screen.getByRole('checkbox', { name: 'Rotavirus' })).toBeChecked();
  });

  it('makes no duplicate when saving is pressed twice', async () => {
    await enterTwoVaccines();
    const button = screen.getByRole('button', { name: CONTINUE });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByLabelText('Picker');
    expect(listVaccines()).toEqual(['6-in-1', 'Rotavirus']);
  });

  it('makes no duplicate when a save that failed halfway is repeated', async () => {
    const user = await enterTwoVaccines();
    jest.spyOn(services.record, 'saveEntries').mockRejectedValueOnce(new Error('disk full'));
    await pressButtons(user, CONTINUE);
    await screen.findByText(/went wrong/);

    await pressButtons(user, CONTINUE);

    await screen.findByLabelText('Picker');
    expect(listVaccines()).toEqual(['6-in-1', 'Rotavirus']);
  });
});

describe('a dose before its appointment', () => {
  const addAppointment = () =>
    addEntry(
      services,
      'reminder',
      buildVaccinationReminder({ vaccine: 'FSME', date: '2090-03-02' }),
    );

  it.each([
    ['End reminder', false],
    ['Keep reminder', true],
  ])('follows the answer "%s"', async (answer, isActive) => {
    const { id } = await addAppointment();
    const { user } = await renderEditor();

    await pressButtons(user, 'TBE', 'Save', answer);
    await waitUntilClosed();

    expect(services.record.store.getState().entries.reminder.get(id).value.isActive).toBe(isActive);
  });

  it.each([
    ['another vaccine', 'HPV', null],
    ['an old dose from the booklet', 'TBE', '2019-05-06'],
  ])('asks nothing for %s', async (_description, vaccine, date) => {
    await addAppointment();
    const { user, getCurrentRoute } = await renderEditor();
    if (date) await pickDateOrTime(user, /^Date/, date);

    await pressButtons(user, vaccine, 'Save');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Entry'));
  });
});

describe('the booklet', () => {
  it('keeps its pages when the person is edited', async () => {
    const attachments = [await storeAttachment(services)];
    const { id } = await addEntry(services, 'person', { attachments });
    const { user } = await renderScreen(PersonEditorScreen, { services, params: { entryId: id } });

    await user.paste(screen.getByLabelText('Allergies (optional)'), 'Nuts');
    await pressButtons(user, 'Save');
    await waitUntilClosed();

    expect(services.record.store.getState().entries.person.get(id).value).toMatchObject({
      allergies: 'Nuts',
      attachments,
    });
  });

  it('keeps the pages that two phones added', () => {
    const changes = [buildAttachment(), buildAttachment()].map((page) => ({ attachments: [page] }));

    expect(buildMergedEntry('person', changes)).toMatchObject({
      isConflicted: false,
      value: { attachments: { length: 2 } },
    });
  });

  it('reaches a second phone', async () => {
    const phones = [await launchSyncedDevice()];
    phones.push(await launchSyncedDevice(phones[0].syncServer));
    const page = await storeAttachment(phones[0], 'booklet page');
    await addEntry(phones[0], 'person', { attachments: [page] });

    await syncDevices(...phones);

    expect(new TextDecoder().decode(await phones[1].storage.readFile(page))).toBe('booklet page');
  });

  it('keeps the pages of both people in a merge', async () => {
    const pages = [await storeAttachment(services), await storeAttachment(services)];
    await addEntry(services, 'person', { attachments: [pages[0]] }, 'a');
    await addEntry(services, 'person', { attachments: [pages[1]] }, 'b');

    await mergeFirstPair(services);

    expect(getEntries(services).person.get('a').value.attachments).toEqual(pages);
  });

  it('is deleted with its person', async () => {
    const page = await storeAttachment(services);
    const { id } = await addEntry(services, 'person', { attachments: [page] });

    await services.record.deleteEntries('person', [id]);

    await expect(services.storage.readFile(page)).rejects.toThrow();
  });
});
