import { findDuplicateSubmission } from './submissions';
import { isKept } from '../invoices/invoices';

/**
 * Returns where else this phone has the content of `file`, a PDF of `draft` or a shared one.
 *
 * @returns {{ location: 'draft' | 'inDraft' | 'submitted' | 'kept', createdAt?: string } | null}
 */
export function findDuplicateFile(file, { draft, localSubmissions, invoices }) {
  if (!file.sha256) return null;
  const containsFile = (files) => files.some(({ sha256 }) => sha256 === file.sha256);
  const index = draft.files.indexOf(file);
  if (index === -1 && containsFile(draft.files)) return { location: 'inDraft' };
  if (index > 0 && containsFile(draft.files.slice(0, index))) return { location: 'draft' };

  const submission = findDuplicateSubmission(localSubmissions, file.sha256);
  if (submission) return { location: 'submitted', createdAt: submission.createdAt };

  const invoice = [...invoices.values()].find(
    ({ id, value }) => id !== draft.invoiceId && isKept(value) && containsFile(value.attachments),
  );
  return invoice ? { location: 'kept', createdAt: invoice.value.keptAt } : null;
}
