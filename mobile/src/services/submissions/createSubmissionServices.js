import { createDraftService } from './createDraftService';
import { createSubmissionApi } from './createSubmissionApi';
import { createSubmissionUploader } from './createSubmissionUploader';
import { createUploadQueue } from './createUploadQueue';
import { createUploadWorker } from './createUploadWorker';

export function createSubmissionServices(dependencies) {
  const uploadQueue = createUploadQueue(dependencies);
  const uploader = createSubmissionUploader(dependencies);
  return {
    submissionApi: createSubmissionApi(dependencies),
    submissionDraft: createDraftService({ ...dependencies, uploadQueue }),
    uploadQueue,
    uploadWorker: createUploadWorker({ ...dependencies, uploadQueue, uploader }),
  };
}
