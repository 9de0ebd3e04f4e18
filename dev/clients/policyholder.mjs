import { randomUUID } from 'node:crypto';

import { createBackofficeClient } from './backoffice.mjs';
import { buildFormData, createHttpClient } from './http.mjs';
import { createMailClient } from './mail.mjs';

/** Registers the policyholder of an existing contract, and returns the letter with the access data. */
export async function registerPolicyholder(endpoints, contract) {
  const { policyNumber, surname, birthDate, postcode } = contract;
  await createHttpClient(endpoints.apiUrl).post('/register', {
    policyNumber,
    surname,
    birthDate,
    postcode,
  });
  const [letter] = await createBackofficeClient(endpoints).listLetters(policyNumber);
  return letter;
}

/** Uses the letter's access data, and returns a signed-in client. */
export async function activateAccount(endpoints, { userId, activationCode }, password) {
  const http = createHttpClient(endpoints.apiUrl);
  const { accessToken } = await http.post('/activate', { userId, activationCode, password });
  return createPolicyholderClient(endpoints, accessToken);
}

export async function signInPolicyholder(endpoints, userId, password) {
  const http = createHttpClient(endpoints.apiUrl);
  const { accessToken } = await http.post('/login', { userId, password });
  return createPolicyholderClient(endpoints, accessToken);
}

/** Acts as a signed-in policyholder, through the routes that the app uses. */
function createPolicyholderClient(endpoints, accessToken) {
  const api = createHttpClient(endpoints.apiUrl, accessToken);
  const mail = createMailClient(endpoints);

  function sendSubmission(submission) {
    const {
      id = randomUUID(),
      type = 'invoice',
      foreign = false,
      note,
      replacesId,
      files,
    } = submission;
    const fileNames = files.map((file) => (file.mimeType === 'application/pdf' ? file.name : ''));
    return api.post(
      '/submissions',
      buildFormData({ id, type, foreign, note, replacesId, fileNames, pages: files }),
    );
  }

  /** Switches the mailbox on and confirms `email`, whose inbox is empty afterwards. */
  async function enableMailbox(email) {
    await mail.deleteMessages(email);
    await api.patch('/mailbox', { enabled: true, email });
    const confirmationUrl = new URL(await mail.waitForConfirmationUrl(email));
    await api.post(confirmationUrl.pathname, confirmationUrl.searchParams);
    await mail.deleteMessages(email);
  }

  return { accessToken, api, sendSubmission, enableMailbox };
}
