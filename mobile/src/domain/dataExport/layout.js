// Where each file goes in the archive. A `context` is `{ t, allocatePath }`.
import { FILE_EXTENSIONS } from '../../constants/mediaTypes';
import { toCalendarDate } from '../../utils/dates';
import { sortByKey } from '../../utils/sortByKey';
import { listEntries } from '../record/entries';
import { sortPeople } from '../record/people';
import { getEntryDate, getEntryName, getSection } from '../record/sections';
import { getProvider } from '../submissions/labels';

const joinWords = (...words) => words.filter(Boolean).join(' ');
const getExtension = ({ mediaType }) => FILE_EXTENSIONS[mediaType] ?? 'bin';
const getBaseName = ({ name }) => name?.replace(/\.(pdf|jpe?g|png)$/i, '');

/** Includes the files that only a disputed value, or one version of a newer app, has. */
function listAttachments({ isSupported, value, disputes, versions }) {
  const alternatives = isSupported ? disputes.flatMap(({ options }) => options) : versions;
  const attachments = [{ value }, ...alternatives].flatMap((item) => item.value.attachments ?? []);
  return [...new Map(attachments.map((attachment) => [attachment.id, attachment])).values()];
}

function describeEntry(entry, t) {
  const otherTitle = t('dataExport.names.otherFiles');
  if (!entry.isSupported) return { sectionTitle: otherTitle, title: entry.kind };
  if (entry.kind === 'person') {
    const title = t('dataExport.names.vaccinationBooklet');
    return { sectionTitle: t('record.sections.vaccination.title'), title };
  }
  return {
    sectionTitle: t(`record.sections.${getSection(entry)}.title`, { defaultValue: otherTitle }),
    title: joinWords(getEntryDate(entry), getEntryName(entry)),
  };
}

function layOutAttachments(entryList, personDirectory, { t, allocatePath }) {
  const directories = new Map();
  return sortByKey(entryList, ({ id }) => id).flatMap((entry) => {
    const { sectionTitle, title } = describeEntry(entry, t);
    if (!directories.has(sectionTitle))
      directories.set(
        sectionTitle,
        allocatePath({ directory: personDirectory, name: sectionTitle }),
      );
    return listAttachments(entry).map((file, index, files) => ({
      file,
      path: allocatePath({
        directory: directories.get(sectionTitle),
        name: joinWords(title, files.length > 1 && `- ${index + 1}`),
        extension: getExtension(file),
      }),
    }));
  });
}

/**
 * Returns the `summaries` and `careLogs` as `{ person, path }` and the `attachments` as
 * `{ file, path }`, except those whose id is a key of `pagePaths`.
 */
export function layOutRecord(entries, context, pagePaths) {
  const { t, allocatePath } = context;
  const recordDirectory = allocatePath({ name: t('dataExport.names.record') });
  const people = sortPeople([...entries.person.values()]).map((person) => ({
    person,
    directory: allocatePath({ directory: recordDirectory, name: person.value.name }),
  }));
  const unknownPerson = {
    directory: allocatePath({ directory: recordDirectory, name: t('dataExport.names.noPerson') }),
  };
  const entriesWithFiles = listEntries(entries).filter((entry) => listAttachments(entry).length);
  const findOwner = ({ id, value }) =>
    people.find(({ person }) => person.id === (value.personId ?? id)) ?? unknownPerson;

  return {
    summaries: people.map(({ person, directory }) => ({
      person,
      path: allocatePath({ directory, name: t('dataExport.names.summary'), extension: 'pdf' }),
    })),
    careLogs: people.map(({ person, directory }) => ({
      person,
      path: allocatePath({ directory, name: t('careLog.title'), extension: 'pdf' }),
    })),
    attachments: [...people, unknownPerson].flatMap((owner) =>
      layOutAttachments(
        entriesWithFiles.filter((entry) => findOwner(entry) === owner),
        owner.directory,
        context,
      ).filter(({ file }) => !pagePaths.has(file.id)),
    ),
  };
}

/** Returns each submission with its `directory`, and with a `path` on each of its `files`. */
export function layOutSubmissions(submissions, { t, allocatePath }) {
  const parentDirectory = allocatePath({ name: t('dataExport.names.submissions') });
  return submissions.map((submission) => {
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

/** Returns each statement with the `path` of its PDF. */
export function layOutStatements(statements, { t, allocatePath }) {
  const directory = allocatePath({ name: t('dataExport.names.statements') });
  return statements.map((statement) => ({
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
