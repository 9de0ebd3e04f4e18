import { createAccessServices } from './access/createAccessServices';
import { createDeviceStatus } from './createDeviceStatus';
import { createFlagService } from './createFlagService';
import { createLifecycle } from './createLifecycle';
import { createLocalization } from './createLocalization';
import { createPreferenceService } from './createPreferenceService';
import { createQueryClient } from './createQueryClient';
import { createServerAccess } from './createServerAccess';
import { createMailboxServices } from './mailbox/createMailboxServices';
import { createAttachmentImporter } from './media/createAttachmentImporter';
import { createMediaService } from './media/createMediaService';
import { createPdfInspection } from './media/createPdfInspection';
import { createRecordServices } from './record/createRecordServices';
import { createReminderServices } from './reminders/createReminderServices';
import { createStorage } from './storage/createStorage';
import { createSubmissionServices } from './submissions/createSubmissionServices';
import { createSyncServices } from './sync/createSyncServices';
import { createVisitServices } from './visits/createVisitServices';
import { createApiClient } from '../api/createApiClient';
import { createAccountServices } from './access/createAccountServices';

function createCoreServices(adapters) {
  const storage = createStorage(adapters);
  const api = createApiClient({
    ...adapters,
    apiUrl: adapters.config.apiUrl,
    secrets: storage.secrets,
  });
  const pdfInspection = createPdfInspection();
  const deviceStatus = createDeviceStatus({ ...adapters, api });
  const preferences = createPreferenceService(adapters);
  return {
    storage,
    api,
    deviceStatus,
    preferences,
    localization: createLocalization({ ...adapters, preferences, deviceStatus }),
    flags: createFlagService({ storage }),
    pdfInspection,
    attachmentImporter: createAttachmentImporter({ ...adapters, storage, pdfInspection }),
    media: createMediaService({ ...adapters, api, storage }),
  };
}

function createServerStateServices(dependencies) {
  const serverAccess = createServerAccess(dependencies);
  return { serverAccess, queryClient: createQueryClient({ ...dependencies, serverAccess }) };
}

// In dependency order: each factory receives the adapters and the services of those above it.
const SERVICE_FACTORIES = [
  createCoreServices,
  createAccessServices,
  createServerStateServices,
  createAccountServices,
  createSubmissionServices,
  createMailboxServices,
  createVisitServices,
  createRecordServices,
  createSyncServices,
  createReminderServices,
];

export function createServices(adapters, { pendingSignIn } = {}) {
  const services = {};
  for (const createAreaServices of SERVICE_FACTORIES) {
    Object.assign(services, createAreaServices({ ...adapters, ...services, pendingSignIn }));
  }
  const lifecycle = createLifecycle({
    ...adapters,
    storage: services.storage,
    services: Object.values(services),
  });
  return { ...services, lifecycle, adapters };
}
