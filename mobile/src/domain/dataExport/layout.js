// Where each file goes in the archive. A `context` is `{ t, allocatePath }`.
import { FILE_EXTENSIONS } from '../../constants/mediaTypes';
import { toCalendarDate } from '../../utils/dates';
import { mapWithoutBlocking } from '../../utils/mapWithoutBlocking';
import { memoize } from '../../utils/memoize';
import { sortByKey } from '../../utils/sortByKey';
import { listEntries } from '../record/entries';
import { sortPeople } from '../record/people';
import { getEntryDate, getEntryName, getSection } from '../record/sections';
import { getProvider } from '../submissions/labels';

const OTHER_FILES_KEY = 'dataExport.names.otherFiles';

const joinWords = (...words) => words.filter(Boolean).join(' ');
const getExtension = ({ mediaType }) => FILE_EXTENSIONS[mediaType] ?? 'bin';
const getBaseName = ({ name }) => name?.replace(/\.(pdf|jpe?g|png)$/i, '');

/** Includes the files that only a disputed value, or one version of a newer app, has. */
function listAttachments({ isSupported, value, disputes, versions }) {
  const alternatives = isSupported ? disputes.flatMap(({ options }) => options) : versions;
  const attachments = [{ value }, ...alternatives].flatMap((item) => item.value.attachments ?? []);
  return [...new Map(attachments.map((attachment) => [attachment.id, attachment])).values()];
}

/** Returns the key of the name of the entry's directory. */
function getDirectoryKey(entry) {
  if (!entry.isSupported) return OTHER_FILES_KEY;
  return `record.sections.${entry.kind === 'person' ? 'vaccination' : getSection(entry)}.title`;
}

function getFileName(entry, t) {
  if (!entry.isSupported) return entry.kind;
  return entry.kind === 'person'
    ? t('dataExport.names.vaccinationBooklet')
    : joinWords(getEntryDate(entry), getEntryName(entry));
}

/** Returns a function that gives the `{ file, path }` of each attachment of one person's entry. */
function createAttachmentLayout(personDirectory, { t, allocatePath }) {
  const allocateDirectory = memoize(new Map(), (name) =>
    allocatePath({ directory: personDirectory, name }),
  );
  const getDirectory = memoize(new Map(), (key) => allocateDirectory(t([key, OTHER_FILES_KEY])));
  return (entry) =>
    listAttachments(entry).map((file, index, files) => ({
      file,
      path: allocatePath({
        directory: getDirectory(getDirectoryKey(entry)),
        name: joinWords(getFileName(entry, t), files.length > 1 && `- ${index + 1}`),
        extension: getExtension(file),
      }),
    }));
}

/**
 * Resolves to the `summaries` and `careLogs` as `{ person, path }` and the `attachments` as
 * `{ file, path }`, except those whose id is a key of `pagePaths`.
 */
export async function layOutRecord(entries, context, pagePaths) {
  const { t, allocatePath } = context;
  const recordDirectory = allocatePath({ name: t('dataExport.names.record') });
  const people = sortPeople([...entries.person.values()]).map((person) => ({
    person,
    directory: allocatePath({ directory: recordDirectory, name: person.value.name }),
  }));
  const layOutPdfs = (name) =>
    people.map(({ person, directory }) => ({
      person,
      path: allocatePath({ directory, name, extension: 'pdf' }),
    }));

  const layoutsByPersonId = new Map(
    people.map(({ person, directory }) => [person.id, createAttachmentLayout(directory, context)]),
  );
  const layOutWithoutPerson = createAttachmentLayout(
    allocatePath({ directory: recordDirectory, name: t('dataExport.names.noPerson') }),
    context,
  );
  const attachmentLists = await mapWithoutBlocking(
    sortByKey(listEntries(entries), ({ id }) => id),
    (entry) =>
      (layoutsByPersonId.get(entry.value.personId ?? entry.id) ?? layOutWithoutPerson)(entry),
  );
  return {
    summaries: layOutPdfs(t('dataExport.names.summary')),
    careLogs: layOutPdfs(t('careLog.title')),
    attachments: attachmentLists.flat().filter(({ file }) => !pagePaths.has(file.id)),
  };
}

/** Resolves to each submission with its `directory`, and with a `path` on each of its `files`. */
export function layOutSubmissions(submissions, { t, allocatePath }) {
  const parentDirectory = allocatePath({ name: t('dataExport.names.submissions') });
  return mapWithoutBlocking(submissions, (submission) => {
    const { createdAt, type, reference, files } = submission;
    const name = joinWords(
      createdAt && toCalendarDate(new Date(createdAt)),
      t(`submissions.types.${type}`),
      reference ?? t('dataExport.names.unsent'),
      submission.invoice && getProvider(submission),
    );
    const directory = allocatePath({ directory: parentDirectory, name });
    const addPath = (file, index) => ({
      ...file,
      path: allocatePath({
        directory,
        name: joinWords(String(index + 1).padStart(2, '0'), getBaseName(file)),
        extension: getExtension(file),
      }),
    });
    return { ...submission, directory, files: files.map(addPath) };
  });
}

/** Resolves to each statement with the `path` of its PDF. */
export function layOutStatements(statements, { t, allocatePath }) {
  const directory = allocatePath({ name: t('dataExport.names.statements') });
  return mapWithoutBlocking(statements, (statement) => ({
    ...statement,
    path: allocatePath({
      directory,
      name: joinWords(
        statement.issuedAt,
        statement.replaced && `(${t('mailbox.replaced.chip')})`,
        statement.title,
      ),
      extension: 'pdf',
    }),
  }));
}
