import { describeTimes, getItemMedicine } from './plans';
import { formatMedicineName } from './sections';
import { MEDIA_TYPES } from '../../constants/mediaTypes';
import { joinLabels } from '../../utils/joinLabels';

/** "PDF", "2 photos" or "3 files". */
export function describeAttachments(attachments, t) {
  const count = attachments.length;
  if (count === 0) return null;
  const pdfCount = attachments.filter(({ mediaType }) => mediaType === MEDIA_TYPES.pdf).length;
  if (pdfCount === 0) return t('record.attachments.photoCount', { count });
  return t(pdfCount === count ? 'record.attachments.pdfCount' : 'record.counts.file', { count });
}

/** Returns every field of an entry's `value` as `{ name, label, text }`. An empty one has no text. */
export function describeFields(kind, value, { t, formatDate, medicinesById }) {
  const describeField = (name, formatValue = String) => ({
    name,
    label: t(`record.fields.${name}`),
    text: value[name] && formatValue(value[name]),
  });
  const describeItem = (item) => ({
    name: item.id,
    label: formatMedicineName(getItemMedicine(item, medicinesById, t)),
    text: joinLabels(item.dose, describeTimes(item.times, t)),
  });
  const attachments = describeField('attachments', (list) =>
    joinLabels(describeAttachments(list, t), ...list.map(({ name }) => name)),
  );

  switch (kind) {
    case 'person':
      return [
        describeField('name'),
        describeField('birthDate', formatDate),
        describeField('relation', (relation) => t(`record.relations.${relation}`)),
        describeField('allergies'),
      ];
    case 'vaccination':
      return [
        describeField('vaccine'),
        describeField('dose'),
        describeField('date', formatDate),
        describeField('nextDue', formatDate),
        attachments,
      ];
    case 'medicine':
      return [
        ...['name', 'strength', 'form', 'notes'].map((name) => describeField(name)),
        attachments,
      ];
    case 'plan':
      return [
        describeField('validFrom', formatDate),
        describeField('validTo', formatDate),
        ...value.items.map(describeItem),
        attachments,
      ];
    default:
      return [describeField('title'), describeField('date', formatDate), attachments];
  }
}
