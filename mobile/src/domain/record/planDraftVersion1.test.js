import { upgradeVersions } from './formatVersion1';
import { splitPlanDraft } from './planDraftVersion1';
import { buildVersion } from '../../../test/factories/record';

const item = { id: 'a', medicineId: 'syrup', dose: '5 ml', times: [{ id: 0, time: '07:00' }] };
const plan = buildVersion('plan', { items: [item] }, { id: crypto.randomUUID() });
const versions = upgradeVersions([plan]);

const splitDraft = (items, params = { entryId: plan.entryId }) =>
  splitPlanDraft({ id: 'draft', route: { params }, values: { ...plan.value, items } }, versions);

it('makes no draft of an unchanged item', () => {
  expect(splitDraft([item])).toHaveLength(1);
});

it('keeps a changed amount as the draft of the item’s schedule', () => {
  const [, draft] = splitDraft([{ ...item, dose: '2.5 ml' }]);

  expect(draft).toMatchObject({
    route: { name: 'ScheduleEditor', params: { entryId: 'reminder-a' } },
    values: { doseRows: [{ time: '07:00', amounts: ['2.5 ml'] }] },
  });
});

it('keeps the item of a new plan as a draft that joins that plan', () => {
  const [, draft] = splitDraft([{ ...item, id: 'b', times: [] }], {});

  expect(draft.values).toMatchObject({
    planId: 'draft',
    frequency: 'asNeeded',
    asNeededAmount: '5 ml',
  });
});
