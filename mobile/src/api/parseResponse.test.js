import { ZodError } from 'zod';

import { zSubmissionDetail, zSubmissionListPage, zVisitDetail } from './generated/schemas';
import { parseResponse } from './parseResponse';
import { buildSubmission } from '../../test/factories/submissions';
import { buildPrescription, buildVisit } from '../../test/factories/visits';

const parsePage = (items) => parseResponse(zSubmissionListPage, { items, nextCursor: 'next' });

it.each([
  ['an unknown enum value', { status: 'audited' }],
  ['two unknown enum values', { status: 'audited', type: 'estimate' }],
  ['an unknown enum value and another mismatch', { status: 'audited', sentAt: null }],
])('omits and counts a list item with %s', (_name, overrides) => {
  const supportedItem = buildSubmission();

  expect(parsePage([buildSubmission(overrides), supportedItem])).toMatchObject({
    items: [{ id: supportedItem.id }],
    nextCursor: 'next',
    unsupportedItemCount: 1,
  });
});

it('omits and counts an item of a nested list', () => {
  const prescriptions = [buildPrescription({ redemption: 'locker' }), buildPrescription()];

  expect(parseResponse(zVisitDetail, buildVisit({ prescriptions }))).toMatchObject({
    prescriptions: [{ redemption: 'open' }],
    unsupportedItemCount: 1,
  });
});

it('requires an update for an unknown enum value outside a list', () => {
  expect(() => parseResponse(zSubmissionDetail, buildSubmission({ status: 'audited' }))).toThrow(
    expect.objectContaining({ code: 'update_required' }),
  );
});

it.each([
  ['a missing enum field', { status: undefined }],
  ['a field of the wrong type', { pageCount: 'one' }],
])('rejects a list whose item has %s', (_name, overrides) => {
  expect(() => parsePage([buildSubmission(overrides)])).toThrow(ZodError);
});
