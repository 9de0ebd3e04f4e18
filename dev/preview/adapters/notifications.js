import { showSystemBanner } from '../showSystemBanner';

// e2e/support/notifications.mjs reads and writes these keys.
const REQUESTS_KEY = 'preview.notifications.requests';
const PERMISSION_KEY = 'preview.notifications.permission';
const POLL_INTERVAL_MS = 1000;

const readRequests = () => JSON.parse(localStorage.getItem(REQUESTS_KEY)) ?? [];

function readPermission() {
  const status = localStorage.getItem(PERMISSION_KEY);
  return { granted: status === 'granted', canAskAgain: status !== 'denied' };
}

function getNextTimestamp(trigger, afterTimestamp) {
  if (trigger.type === 'date') {
    return trigger.timestamp > afterTimestamp ? trigger.timestamp : Infinity;
  }
  const date = new Date(afterTimestamp);
  date.setHours(trigger.hour, trigger.minute, 0, 0);
  const isWrongWeekday = () => trigger.type === 'weekly' && date.getDay() !== trigger.weekday;
  while (date.getTime() <= afterTimestamp || isWrongWeekday()) {
    date.setDate(date.getDate() + 1);
    date.setHours(trigger.hour, trigger.minute);
  }
  return date.getTime();
}

/** Keeps the requests across reloads and shows each as a banner when its trigger fires. */
export function createNotifications() {
  const tapListeners = new Set();
  let lastPollTimestamp = Date.now();

  function deliverDueRequests() {
    const now = Date.now();
    const dueRequests = readRequests().filter(
      ({ trigger }) => getNextTimestamp(trigger, lastPollTimestamp) <= now,
    );
    lastPollTimestamp = now;
    if (!readPermission().granted) return;
    for (const { title, body, data } of dueRequests) {
      const onPress = () => tapListeners.forEach((listener) => listener(data));
      showSystemBanner({ title, body, onPress });
    }
  }

  setInterval(deliverDueRequests, POLL_INTERVAL_MS);

  return {
    needsExactAlarmPermission: navigator.userAgent.includes('Android'),
    getPermission: async () => readPermission(),
    async requestPermission() {
      if (readPermission().canAskAgain) localStorage.setItem(PERMISSION_KEY, 'granted');
      return readPermission();
    },
    async replaceRequests(requests) {
      deliverDueRequests();
      localStorage.setItem(REQUESTS_KEY, JSON.stringify(requests));
    },
    removeAll: async () => localStorage.removeItem(REQUESTS_KEY),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
