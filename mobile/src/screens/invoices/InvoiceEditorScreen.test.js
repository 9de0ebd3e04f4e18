import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { InvoiceEditorScreen } from './InvoiceEditorScreen';
import { fillFields, pressButton } from '../../../test/accessActions';
import { SAMPLE_PAYMENT } from '../../../test/factories/giroCode';
import { addInvoice, getInvoice } from '../../../test/factories/invoices';
import { NOTIFICATION_PERMISSIONS } from '../../../test/fakes/notifications';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { pickDateOrTime } from '../../../test/pickDateOrTime';
import { PREVIOUS_ROUTE, renderScreen } from '../../../test/renderScreen';

const invoiceId = 'invoice-1';

let services;
let user;
let getCurrentRoute;

async function renderEditor() {
  const params = { invoiceId };
  ({ user, getCurrentRoute } = await renderScreen(InvoiceEditorScreen, { services, params }));
  await screen.findByLabelText('Amount');
}

async function saveForm() {
  await pressButton(user, 'Save');
  await waitFor(() => expect(getCurrentRoute()).toEqual(PREVIOUS_ROUTE));
  return getInvoice(services, invoiceId)?.value;
}

beforeEach(async () => {
  services = await launchSignedInServices();
});

it('saves an amount and an IBAN as people type them', async () => {
  await renderEditor();

  await fillFields(user, { Amount: '1.234,56 €', IBAN: 'de89 3704 0044 0532 0130 00' });

  expect(await saveForm()).toMatchObject({ amountCents: 123456, iban: SAMPLE_PAYMENT.iban });
});

it('shows back how an ambiguous amount was read', async () => {
  await renderEditor();
  fireEvent.changeText(screen.getByLabelText('Amount'), '1.234');

  fireEvent(screen.getByLabelText('Amount'), 'blur');

  expect(await screen.findByDisplayValue('1234.00')).toBeVisible();
});

it('names a typing error in the IBAN and saves nothing', async () => {
  await renderEditor();
  await fillFields(user, { IBAN: 'DE89 3704 0044 0532 0310 00' });

  await pressButton(user, 'Save');

  expect(await screen.findByText(/This IBAN has a typing error/)).toBeVisible();
  expect(getInvoice(services, invoiceId)).toBeUndefined();
});

it('adds no entry for an empty form', async () => {
  await renderEditor();

  expect(await saveForm()).toBeUndefined();
});

it('keeps a payment that arrives while the form is open', async () => {
  await addInvoice(services, SAMPLE_PAYMENT, invoiceId);
  await renderEditor();
  await act(() => services.invoices.updateInvoice(invoiceId, { paidDate: '2020-03-02' }));

  await fillFields(user, { 'Private note': 'Knee' });

  expect(await saveForm()).toMatchObject({ paidDate: '2020-03-02', privateNote: 'Knee' });
});

it('offers an earlier provider, and then their account', async () => {
  await addInvoice(services, { ...SAMPLE_PAYMENT, provider: 'Dr. Sommer' });
  await renderEditor();

  await pressButton(user, 'Dr. Sommer');
  await pressButton(user, 'Use last time’s account (…3000)');

  const { payee, iban } = SAMPLE_PAYMENT;
  expect(await saveForm()).toMatchObject({ provider: 'Dr. Sommer', payee, iban });
});

it('derives the due date from the invoice date', async () => {
  await renderEditor();
  await pickDateOrTime(user, /^Invoice date/, '2020-03-02');

  await pressButton(user, '30 days after the invoice');

  expect(await saveForm()).toMatchObject({ dueDate: '2020-04-01' });
});

it('asks for the notification permission when a due date is saved', async () => {
  const { notifications } = services.adapters;
  notifications.permission = NOTIFICATION_PERMISSIONS.undetermined;
  await renderEditor();
  await pickDateOrTime(user, /^Pay by/, '2099-01-15');

  await saveForm();

  await waitFor(() => expect(notifications.permission.granted).toBe(true));
});

describe('after a kill with unsaved input', () => {
  const listDrafts = () => services.recordDrafts.store.getState().drafts;
  const waitForStoredInput = () =>
    waitFor(() => expect(listDrafts()[0]?.values.iban).toBe('DE89 37'));

  beforeEach(async () => {
    await renderEditor();
    await fillFields(user, { Amount: '184,2', IBAN: 'DE89 37' });
    await waitForStoredInput();
    screen.unmount();
    services = await restartServices(services);
  });

  it('restores an incomplete value', async () => {
    await renderEditor();

    expect(screen.getByLabelText('IBAN')).toHaveDisplayValue('DE89 37');
  });

  it('saves the input beside a change that arrived meanwhile', async () => {
    await addInvoice(services, { paidDate: '2020-03-02' }, invoiceId);
    await renderEditor();
    fireEvent.changeText(screen.getByLabelText('IBAN'), '');

    expect(await saveForm()).toMatchObject({ amountCents: 18420, paidDate: '2020-03-02' });
  });

  it('forgets the input once it is discarded', async () => {
    await renderEditor();

    await pressButton(user, 'Close');
    await pressButton(user, 'Discard');

    await waitFor(() => expect(listDrafts()).toEqual([]));
  });
});
