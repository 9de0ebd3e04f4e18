import { addInvoice } from '../../../test/factories/invoices';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';

let services;

async function listPaymentRequests() {
  await services.notificationScheduler.rescheduleAll();
  return services.adapters.notifications.requests.filter(({ data }) => data.topic === 'paymentDue');
}

const listTimes = async () =>
  (await listPaymentRequests()).map(({ trigger }) => new Date(trigger.timestamp));

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true, now: new Date('2027-01-10T12:00') });
  services = await launchSignedInServices();
});

afterEach(() => jest.useRealTimers());

it('notifies three days before the due date and on it', async () => {
  await addInvoice(services, { dueDate: '2027-01-20' });

  expect(await listTimes()).toEqual([new Date('2027-01-17T09:00'), new Date('2027-01-20T09:00')]);
});

it('notifies once a day for any number of invoices', async () => {
  for (const dueDate of ['2027-01-17', '2027-01-20', '2027-01-20']) {
    await addInvoice(services, { dueDate });
  }

  expect(await listTimes()).toHaveLength(3);
});

it('names no detail', async () => {
  await addInvoice(services, { dueDate: '2027-01-11', provider: 'Dr. Sommer', amountCents: 18420 });

  expect(await listPaymentRequests()).toEqual([
    expect.objectContaining({
      title: 'An invoice is due soon',
      body: 'Open Tilia to see what to pay.',
      data: { topic: 'paymentDue' },
    }),
  ]);
});

it('does not notify of a paid invoice', async () => {
  await services.invoices.markPaid(await addInvoice(services, { dueDate: '2027-01-20' }));

  expect(await listTimes()).toEqual([]);
});

it('cancels nothing while the invoices load after a launch', async () => {
  await addInvoice(services, { dueDate: '2027-01-20' });
  const replaceRequests = jest.spyOn(services.adapters.notifications, 'replaceRequests');

  services = await restartServices(services);
  await listPaymentRequests();

  expect(replaceRequests).not.toHaveBeenCalledWith([], expect.anything());
  expect(await listTimes()).toHaveLength(2);
});
