import { MEDIA_TYPES } from '../../constants/mediaTypes';
import { joinLabels } from '../../utils/joinLabels';

/** @typedef {{ name: string, label: string, text: string | null }} FieldText An empty field has no text. */

/** "PDF", "2 photos" or "3 files". */
export function describeAttachments(attachments, t) {
  const count = attachments.length;
  if (count === 0) return null;
  const pdfCount = attachments.filter(({ mediaType }) => mediaType === MEDIA_TYPES.pdf).length;
  if (pdfCount === 0) return t('record.attachments.photoCount', { count });
  return t(pdfCount === count ? 'record.attachments.pdfCount' : 'record.counts.file', { count });
}

/** Returns functions that give the `FieldText` of a field of `value`. */
export function createFieldDescribers(value, { t, formatters }) {
  const describeText = (name, formatValue = String) => ({
    name,
    label: t(`record.fields.${name}`),
    text: value[name] && formatValue(value[name]),
  });
  return {
    describeText,
    describeDate: (name) => describeText(name, formatters.formatDate),
    describeFiles: () =>
      describeText('attachments', (list) =>
        joinLabels(describeAttachments(list, t), ...list.map(({ name }) => name)),
      ),
  };
}

export const listFileNames = ({ attachments }) => attachments.map(({ name }) => name);

export const formatMedicineName = ({ name, strength }) =>
  [name, strength].filter(Boolean).join(' ');
