import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Option } from 'commander';
import { format } from 'date-fns/format';

import { resolveUserPath } from './arguments.mjs';
import { DATA_DIRECTORY } from '../../stack/paths.mjs';
import { UsageError } from '../../stack/UsageError.mjs';
import { formatTable } from '../formatTable.mjs';

const EXTENSIONS = { 'application/pdf': 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png' };
const HEADINGS = ['Reference', 'Sent', 'Policy number', 'Type', 'Pages', 'Status'];
const REFERENCE_HELP = 'such as S-27-000016';

function buildRow(submission) {
  return [
    submission.reference,
    format(submission.sentAt, 'yyyy-MM-dd HH:mm'),
    submission.policyNumber,
    submission.foreign ? `${submission.type}, foreign` : submission.type,
    submission.pageCount,
    submission.replacedById ? `${submission.status}, resent` : submission.status,
  ];
}

function printStatus({ reference, status }) {
  console.log(`${reference} is ${status}.`);
}

export async function findSubmissionId(backoffice, reference) {
  const [submission] = await backoffice.listSubmissions({ reference });
  if (!submission) {
    throw new UsageError(
      `No submission has the reference ${reference}. List them with: npm run backoffice -- submissions`,
    );
  }
  return submission.id;
}

export function addSubmissionCommands(program, backoffice) {
  program
    .command('submissions')
    .description('list submissions')
    .addOption(
      new Option('--status <status>', 'only this status').choices(['sent', 'received', 'rejected']),
    )
    .option('--policy-number <number>', 'only this contract')
    .action(async (filters) => {
      const rows = (await backoffice.listSubmissions(filters)).map(buildRow);
      console.log(rows.length > 0 ? formatTable([HEADINGS, ...rows]) : 'No submissions match.');
    });

  program
    .command('download')
    .description("save a submission's files and print its note")
    .argument('<reference>', REFERENCE_HELP)
    .addOption(
      new Option('--output-directory <path>', 'where to save them')
        .argParser(resolveUserPath)
        .default(path.join(DATA_DIRECTORY, 'downloads'), 'dev/.data/downloads'),
    )
    .action(async (reference, { outputDirectory }) => {
      const id = await findSubmissionId(backoffice, reference);
      const submission = await backoffice.getSubmission(id);
      await mkdir(outputDirectory, { recursive: true });
      for (const { index, mediaType } of submission.files) {
        const fileName = `${submission.reference}-${index + 1}.${EXTENSIONS[mediaType]}`;
        const filePath = path.join(outputDirectory, fileName);
        await writeFile(filePath, await backoffice.downloadSubmissionFile(id, index));
        console.log(filePath);
      }
      if (submission.note) console.log(`Note: ${JSON.stringify(submission.note)}`);
    });

  program
    .command('receive')
    .description('mark a submission as received')
    .argument('<reference>', REFERENCE_HELP)
    .action(async (reference) => {
      const id = await findSubmissionId(backoffice, reference);
      printStatus(await backoffice.receiveSubmission(id));
    });

  program
    .command('reject')
    .description('reject a submission')
    .argument('<reference>', REFERENCE_HELP)
    .argument('<reason...>', 'shown to the policyholder')
    .action(async (reference, reasonWords) => {
      const id = await findSubmissionId(backoffice, reference);
      printStatus(await backoffice.rejectSubmission(id, reasonWords.join(' ')));
    });
}
