import { createPushGateway } from '@tilia/mobile/src/adapters/pushGateway';
import { registerDevMenuItems } from 'expo-dev-client';

// A test message refers to the newest item of a list, so that its toast opens a real screen.
const LIST_PATHS = {
  statementPosted: '/statements',
  submissionUpdated: '/submissions',
  doctorReady: '/visits',
  visitEnded: '/visits',
  prescriptionIssued: '/prescriptions',
  prescriptionUpdated: '/prescriptions',
};

/** A PushGateway that adds test messages from the developer menu to the server's messages. */
export function createFakePushGateway(options) {
  const serverGateway = createPushGateway(options);
  const listeners = new Set();
  const emitMessage = (message) => listeners.forEach((listener) => listener(message));

  async function emitTestMessage(type) {
    // The cached token may have expired, and this request bypasses the API client's retry.
    const cachedToken = await options.getAccessToken();
    const accessToken = await options.getAccessToken({ rejectedToken: cachedToken });
    const response = await fetch(`${options.apiUrl}${LIST_PATHS[type]}?limit=1`, {
      headers: { Authorization: `Bearer ${accessToken}` },
    });
    const { items } = await response.json();
    emitMessage({ type, id: items[0]?.id ?? options.createUuid() });
  }

  serverGateway.onMessage(emitMessage);
  registerDevMenuItems(
    Object.keys(LIST_PATHS).map((type) => ({
      name: `Push: ${type}`,
      shouldCollapse: true,
      callback: () => emitTestMessage(type),
    })),
  );

  return {
    ...serverGateway,
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
