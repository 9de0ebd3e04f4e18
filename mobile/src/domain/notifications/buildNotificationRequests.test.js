import { MAX_REQUEST_COUNT, buildNotificationRequests } from './buildNotificationRequests';

const NOW = new Date('2027-01-12T12:00');

const buildEvent = (id, offsetMs) => ({ id, timestamp: NOW.getTime() + offsetMs, data: {} });
const buildEvents = (count) =>
  Array.from({ length: count }, (_, index) => buildEvent(`event-${index}`, index + 1));
const listRequestIds = (areaNotifications) =>
  buildNotificationRequests(areaNotifications, NOW).map(({ id }) => id);

it('sorts the events of all areas by timestamp', () => {
  const areaNotifications = [
    { events: [buildEvent('later', 2)] },
    { events: [buildEvent('sooner', 1)] },
  ];

  expect(listRequestIds(areaNotifications)).toEqual(['sooner', 'later']);
});

it('omits an event that has passed', () => {
  expect(listRequestIds([{ events: [buildEvent('past', 0)] }])).toEqual([]);
});

it('omits low-priority events before a later event', () => {
  const areaNotifications = [
    { lowPriorityEvents: buildEvents(MAX_REQUEST_COUNT) },
    { events: [buildEvent('distant', 1000)] },
  ];

  expect(listRequestIds(areaNotifications)).toContain('distant');
});

it('counts repeating triggers towards the limit', () => {
  const areaNotifications = [
    { repeatingTriggers: [{ time: '08:00', weekday: null, data: {} }] },
    { events: buildEvents(MAX_REQUEST_COUNT) },
  ];

  expect(listRequestIds(areaNotifications).at(-1)).toMatch(/^continuation-/);
});
