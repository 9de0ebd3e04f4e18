import { zSubmissionForm } from '../../api/generated/schemas';

export const MAX_NOTE_LENGTH = 500;

export const noteSchema = zSubmissionForm.pick({ note: true });
