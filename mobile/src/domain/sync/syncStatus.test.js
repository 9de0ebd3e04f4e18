import { isPersistentError } from './syncStatus';

it.each([
  [{ status: 503, isPermanent: false }, false],
  [{ status: 412, isPermanent: true }, false],
  [{ status: 413, isPermanent: true }, true],
  [{ status: 429, isPermanent: false, code: 'upload_limit_exceeded' }, true],
])('classifies %j as persistent: %s', (error, expectedResult) => {
  expect(isPersistentError(error)).toBe(expectedResult);
});
