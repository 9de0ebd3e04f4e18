import { createAccountRefresh } from './access/createAccountRefresh';
import { createAuthService } from './access/createAuthService';
import { createBiometricUnlock } from './access/createBiometricUnlock';
import { createIdleLock } from './access/createIdleLock';
import { createLockService } from './access/createLockService';
import { createSessionService } from './access/createSessionService';
import { createAccountDeletion } from './account/createAccountDeletion';
import { createBeihilfeService } from './costs/createBeihilfeService';
import { createCostSharing } from './costs/createCostSharing';
import { createDeviceStatus } from './createDeviceStatus';
import { createFlagService } from './createFlagService';
import { createLifecycle } from './createLifecycle';
import { createLiveUpdates } from './createLiveUpdates';
import { createLocalization } from './createLocalization';
import { createPreferenceService } from './createPreferenceService';
import { createQueryClient } from './createQueryClient';
import { createServerAccess } from './createServerAccess';
import { createDataExport } from './dataExport/createDataExport';
import { createExportSources } from './dataExport/createExportSources';
import { createInvoiceService } from './invoices/createInvoiceService';
import { createPaymentCodeReader } from './invoices/createPaymentCodeReader';
import { createPaymentNotifications } from './invoices/createPaymentNotifications';
import { createMailboxService } from './mailbox/createMailboxService';
import { createReadReceiptQueue } from './mailbox/createReadReceiptQueue';
import { createStatementService } from './mailbox/createStatementService';
import { createAttachmentImporter } from './media/createAttachmentImporter';
import { createMediaService } from './media/createMediaService';
import { createPdfInspection } from './media/createPdfInspection';
import { createNotificationScheduler } from './notifications/createNotificationScheduler';
import { createNotificationTaps } from './notifications/createNotificationTaps';
import { createDeviceName } from './record/createDeviceName';
import { createRecordDrafts } from './record/createRecordDrafts';
import { createRecordService } from './record/createRecordService';
import { createRecordSharing } from './record/createRecordSharing';
import { createCareLogService } from './reminders/createCareLogService';
import { createCareLogSharing } from './reminders/createCareLogSharing';
import { createReminderNotifications } from './reminders/createReminderNotifications';
import { createReminderService } from './reminders/createReminderService';
import { createStockService } from './reminders/createStockService';
import { createStorage } from './storage/createStorage';
import { STORAGE_CACHES, STORAGE_MIGRATIONS } from './storageMigrations';
import { createChangeNotices } from './submissions/createChangeNotices';
import { createDraftService } from './submissions/createDraftService';
import { createKeptInvoices } from './submissions/createKeptInvoices';
import { createOpenItems } from './submissions/createOpenItems';
import { createSharedFiles } from './submissions/createSharedFiles';
import { createSubmissionApi } from './submissions/createSubmissionApi';
import { createSubmissionIndex } from './submissions/createSubmissionIndex';
import { createSubmissionNotifications } from './submissions/createSubmissionNotifications';
import { createSubmissionRows } from './submissions/createSubmissionRows';
import { createSubmissionUploader } from './submissions/createSubmissionUploader';
import { createUploadQueue } from './submissions/createUploadQueue';
import { createUploadWorker } from './submissions/createUploadWorker';
import { createSyncService } from './sync/createSyncService';
import { createPrescriptionService } from './visits/createPrescriptionService';
import { createScheduledVisits } from './visits/createScheduledVisits';
import { createVisitDraft } from './visits/createVisitDraft';
import { createVisitNotifications } from './visits/createVisitNotifications';
import { createVisitService } from './visits/createVisitService';
import { createApiClient } from '../api/createApiClient';
import { createInvoiceDeletion } from './submissions/createInvoiceDeletion';
import { createUnlinkedItems } from './submissions/createUnlinkedItems';

/** Builds every service from `adapters`, in dependency order. `lifecycle.launch` runs them. */
export function createServices(adapters, { pendingSignIn } = {}) {
  const {
    appState,
    backgroundTask,
    binaryHttpTransport,
    biometrics,
    config,
    crashReporter,
    createPushGateway,
    crypto,
    database,
    deviceIntegrity,
    files,
    httpTransport,
    imageEditor,
    incomingFiles,
    network,
    notifications,
    preferenceStorage,
    printer,
    qrScanner,
    secureStore,
    sharing,
    systemSettings,
  } = adapters;

  const storage = createStorage({
    crashReporter,
    crypto,
    database,
    files,
    secureStore,
    migrations: STORAGE_MIGRATIONS,
    caches: STORAGE_CACHES,
  });
  const api = createApiClient({
    apiUrl: config.apiUrl,
    binaryHttpTransport,
    httpTransport,
    secrets: storage.secrets,
  });
  const deviceStatus = createDeviceStatus({ api, appState, network });
  const preferences = createPreferenceService({ crashReporter, preferenceStorage });
  const localization = createLocalization({ deviceStatus, preferences, systemSettings });
  const flags = createFlagService({ storage });

  const pdfInspection = createPdfInspection();
  const attachmentImporter = createAttachmentImporter({
    crypto,
    files,
    imageEditor,
    pdfInspection,
    storage,
  });
  const media = createMediaService({ api, crashReporter, files, imageEditor, sharing, storage });

  const session = createSessionService({ api, deviceIntegrity, storage });
  const lock = createLockService({ crypto, session, storage });
  const biometricUnlock = createBiometricUnlock({
    biometrics,
    crashReporter,
    deviceStatus,
    flags,
    lock,
    session,
  });
  const idleLock = createIdleLock({ deviceStatus, lock });
  const auth = createAuthService({ api, biometricUnlock, lock, pendingSignIn, session });

  const serverAccess = createServerAccess({ deviceStatus, lock, session });
  const queryClient = createQueryClient({ crashReporter, serverAccess, storage });
  const liveUpdates = createLiveUpdates({ api, config, createPushGateway, crypto, serverAccess });
  const accountRefresh = createAccountRefresh({
    api,
    crashReporter,
    liveUpdates,
    localization,
    serverAccess,
    session,
  });

  const deviceName = createDeviceName({ crypto, storage, systemSettings });
  const record = createRecordService({ crashReporter, crypto, deviceName, session, storage });
  const recordDrafts = createRecordDrafts({ crashReporter, record, storage });
  const recordSharing = createRecordSharing({ files, localization, media, printer, record });
  const sync = createSyncService({
    api,
    backgroundTask,
    crashReporter,
    crypto,
    deviceStatus,
    liveUpdates,
    localization,
    record,
    serverAccess,
    session,
    storage,
  });
  const reminders = createReminderService({ deviceName, record });
  const careLog = createCareLogService({ record });
  const careLogSharing = createCareLogSharing({ localization, recordSharing, sync });
  const stock = createStockService({ crashReporter, crypto, deviceStatus, record, storage });

  const paymentCodes = createPaymentCodeReader({ crashReporter, media, qrScanner });

  const paymentNotifications = createPaymentNotifications({
    crashReporter,
    record,
    session,
    storage,
  });

  const submissionApi = createSubmissionApi({ api });
  const uploadQueue = createUploadQueue({ storage });
  const submissionIndex = createSubmissionIndex({
    crashReporter,
    liveUpdates,
    record,
    serverAccess,
    storage,
    submissionApi,
    uploadQueue,
  });
  const invoices = createInvoiceService({ getSentAt: submissionIndex.getSentAt, record, session });
  const invoiceDeletion = createInvoiceDeletion({
    crashReporter,
    invoices,
    record,
    serverAccess,
    storage,
    submissionIndex,
  });
  const unlinkedItems = createUnlinkedItems({ crashReporter, storage });
  const submissionRows = createSubmissionRows({
    record,
    session,
    submissionIndex,
    unlinkedItems,
    uploadQueue,
  });
  const openItems = createOpenItems({ crashReporter, storage, submissionIndex, submissionRows });
  const keptInvoices = createKeptInvoices({
    crashReporter,
    crypto,
    invoices,
    record,
    submissionIndex,
    uploadQueue,
  });
  const submissionDraft = createDraftService({
    attachmentImporter,
    crashReporter,
    crypto,
    invoices,
    media,
    paymentCodes,
    record,
    storage,
    uploadQueue,
  });
  const sharedFiles = createSharedFiles({
    attachmentImporter,
    crashReporter,
    crypto,
    deviceStatus,
    files,
    incomingFiles,
    keptInvoices,
    paymentCodes,
    storage,
    submissionDraft,
  });
  const changeNotices = createChangeNotices({
    attachmentImporter,
    crashReporter,
    crypto,
    localization,
    printer,
    session,
    storage,
    uploadQueue,
  });
  const uploader = createSubmissionUploader({ api, files, media });
  const uploadWorker = createUploadWorker({
    crashReporter,
    deviceStatus,
    session,
    uploader,
    uploadQueue,
  });

  const mailbox = createMailboxService({ api });
  const statements = createStatementService({ api, unlinkedItems });
  const readReceiptQueue = createReadReceiptQueue({
    api,
    crashReporter,
    liveUpdates,
    serverAccess,
    storage,
  });

  const beihilfe = createBeihilfeService({ invoices, record, session, submissionRows });
  const costSharing = createCostSharing({
    files,
    localization,
    media,
    record,
    recordSharing,
    session,
  });

  const scheduledVisits = createScheduledVisits({ crashReporter, storage });
  const visitDraft = createVisitDraft({ crashReporter, storage });
  const visits = createVisitService({ api, config, scheduledVisits, visitDraft });
  const prescriptions = createPrescriptionService({ api });

  const dataExport = createDataExport({
    careLogSharing,
    crashReporter,
    files,
    localization,
    media,
    recordSharing,
    sources: createExportSources({
      deviceStatus,
      media,
      prescriptions,
      record,
      session,
      statements,
      submissionDraft,
      submissionIndex,
      submissionRows,
      sync,
      visits,
    }),
    storage,
  });

  const notificationScheduler = createNotificationScheduler({
    crashReporter,
    deviceStatus,
    localization,
    notifications,
    sources: [
      createReminderNotifications({ preferences, record }),
      stock.notificationSource,
      createVisitNotifications({ scheduledVisits }),
      createSubmissionNotifications({ uploadQueue }),
      paymentNotifications,
    ],
  });
  const notificationTaps = createNotificationTaps({ notifications });

  const lifecycle = createLifecycle({
    crashReporter,
    files,
    storage,
    loadFunctions: [
      preferences.load,
      flags.load,
      biometricUnlock.load,
      auth.load,
      deviceName.load,
      recordDrafts.load,
      sync.load,
      stock.load,
      paymentNotifications.load,
      submissionDraft.load,
      sharedFiles.load,
      changeNotices.load,
      uploadQueue.load,
      unlinkedItems.load,
      openItems.load,
      scheduledVisits.load,
      visitDraft.load,
    ],
    startFunctions: [
      deviceStatus.start,
      preferences.start,
      localization.start,
      pdfInspection.start,
      media.start,
      session.start,
      biometricUnlock.start,
      idleLock.start,
      serverAccess.start,
      accountRefresh.start,
      uploadWorker.start,
      sharedFiles.start,
      liveUpdates.start,
      readReceiptQueue.start,
      recordDrafts.start,
      paymentNotifications.start,
      keptInvoices.start,
      openItems.start,
      record.start,
      submissionIndex.start,
      invoiceDeletion.start,
      sync.start,
      stock.start,
      notificationScheduler.start,
      notificationTaps.start,
    ],
    eraseFunctions: [preferences.erase, notificationScheduler.erase],
  });
  const accountDeletion = createAccountDeletion({
    api,
    auth,
    changeNotices,
    flags,
    invoices,
    lifecycle,
    queryClient,
    record,
    scheduledVisits,
    session,
    storage,
    submissionIndex,
    sync,
    uploadQueue,
    visitDraft,
  });

  return {
    accountDeletion,
    accountRefresh,
    adapters,
    api,
    attachmentImporter,
    auth,
    beihilfe,
    biometricUnlock,
    careLog,
    careLogSharing,
    changeNotices,
    costSharing,
    dataExport,
    deviceName,
    deviceStatus,
    flags,
    idleLock,
    invoiceDeletion,
    invoices,
    keptInvoices,
    lifecycle,
    liveUpdates,
    localization,
    lock,
    mailbox,
    media,
    notificationScheduler,
    notificationTaps,
    openItems,
    paymentCodes,
    pdfInspection,
    preferences,
    prescriptions,
    queryClient,
    readReceiptQueue,
    record,
    recordDrafts,
    recordSharing,
    reminders,
    scheduledVisits,
    serverAccess,
    session,
    sharedFiles,
    statements,
    stock,
    storage,
    submissionApi,
    submissionDraft,
    submissionIndex,
    submissionRows,
    sync,
    uploadQueue,
    uploadWorker,
    visitDraft,
    visits,
  };
}
