import { createInstance } from 'i18next';

import { errors } from './en/common.json';
import { getErrorMessage } from './getErrorMessage';

it.each([
  [409, errors.unknown],
  [503, errors.service_unavailable],
])('explains an unknown error code by its status %d', async (status, expectedMessage) => {
  const t = await createInstance().init({
    lng: 'en',
    resources: { en: { translation: { errors } } },
  });

  expect(getErrorMessage({ code: 'added_later', status }, t)).toBe(expectedMessage);
});
