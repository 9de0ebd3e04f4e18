import { createHttpClient } from './http.mjs';
import { waitUntil } from '../stack/waitUntil.mjs';

const DELIVERY_TIMEOUT_MS = 30_000;
const CONFIRMATION_URL_PATTERN = /http\S+\/mailbox\/confirm\S+/;

/** Reads MailDev's inbox. A message has `subject`, `text` and `html`. */
export function createMailClient({ mailUrl }) {
  const http = createHttpClient(mailUrl);

  /** Returns the messages to `address`, oldest first. */
  async function listMessages(address) {
    const messages = await http.get('/email');
    return messages.filter(({ to }) => to.some((recipient) => recipient.address === address));
  }

  /** Waits for a message whose subject or text matches `pattern`, and returns the newest. */
  function waitForMessage(address, pattern = /./) {
    const matchesPattern = ({ subject, text }) => pattern.test(subject) || pattern.test(text);
    return waitUntil(async () => (await listMessages(address)).findLast(matchesPattern), {
      description: `a message to ${address} that matches ${pattern}`,
      timeoutMs: DELIVERY_TIMEOUT_MS,
    });
  }

  async function waitForConfirmationUrl(address) {
    const { text } = await waitForMessage(address, CONFIRMATION_URL_PATTERN);
    return text.match(CONFIRMATION_URL_PATTERN)[0];
  }

  async function deleteMessages(address) {
    for (const { id } of await listMessages(address)) await http.delete(`/email/${id}`);
  }

  return { listMessages, waitForMessage, waitForConfirmationUrl, deleteMessages };
}
