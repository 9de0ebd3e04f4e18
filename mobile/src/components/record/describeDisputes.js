import { describeName, compareFields } from '../../domain/record/alternatives';
import { KINDS } from '../../domain/record/kinds';
import { joinLabels } from '../../utils/joinLabels';

/** Returns `{ label, texts }` for each field of the entry `kind` that differs among `values`. */
export function listDifferentFields(kind, values, context) {
  const { t, entries } = context;
  const describeFields = (value) => [
    {
      name: 'personId',
      label: t('record.sections.person.one'),
      text: describeName(entries.person.get(value.personId), t),
    },
    ...KINDS[kind].describeFields(value, context),
  ];
  return compareFields(values.map(describeFields)).filter(({ texts }) => new Set(texts).size > 1);
}

function listDisputedFields(kind, { options }, context) {
  const { t } = context;
  const values = options.map(({ value }) => value);
  const differentFields = listDifferentFields(kind, values, context);
  // Options can differ only in what has no text, such as a newer app's field.
  return differentFields.length > 0
    ? differentFields
    : [
        {
          label: t('record.conflict.otherDetail'),
          texts: values.map(() => t('record.conflict.hiddenValue')),
        },
      ];
}

function describeSource(option, options, { t, formatters }) {
  const namesakes = options.filter(({ deviceName }) => deviceName === option.deviceName);
  const latest = namesakes.reduce((left, right) => (right.savedAt > left.savedAt ? right : left));
  return joinLabels(
    option.deviceName ?? t('record.conflict.unnamedPhone'),
    formatters.formatDateTime(option.savedAt),
    namesakes.length > 1 && t(`record.conflict.${option === latest ? 'later' : 'earlier'}`),
  );
}

/**
 * Returns `{ label, options: [{ text, source }] }` for each of the entry's disputes. `source` names
 * the phone and the time. `context` is the result of `useTextContext`.
 */
export function describeDisputes({ kind, disputes }, context) {
  return disputes.map((dispute) => {
    const fields = listDisputedFields(kind, dispute, context);
    function describeOption(optionIndex) {
      const lines = fields.map(({ label, texts }) => {
        const text = texts[optionIndex] ?? context.t('record.notSpecified');
        return fields.length > 1 ? `${label}: ${text}` : text;
      });
      return lines.join('\n');
    }
    return {
      label: joinLabels(...fields.map(({ label }) => label)),
      options: dispute.options.map((option, optionIndex) => ({
        text: describeOption(optionIndex),
        source: describeSource(option, dispute.options, context),
      })),
    };
  });
}
