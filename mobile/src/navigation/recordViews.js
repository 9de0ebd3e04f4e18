import { CareLogRow } from '../components/reminders/CareLogRow';
import { DeliveryNotice } from '../components/reminders/DeliveryNotice';
import { LogDoseButton } from '../components/reminders/LogDoseButton';
import { MedicineHistory } from '../components/reminders/MedicineHistory';
import { StockCard } from '../components/reminders/StockCard';
import { VaccinationReminders } from '../components/reminders/VaccinationReminders';
import { MissingFileRow } from '../components/sync/MissingFileRow';
import { RecordPrivacyNotice } from '../components/sync/RecordPrivacyNotice';
import { KIND_VIEWS } from '../screens/record/kinds';

/** The record's screens show parts of reminders and sync, which its area may not import. */
export const RECORD_VIEWS = {
  kinds: KIND_VIEWS,
  CareLogRow,
  DeliveryNotice,
  LogDoseButton,
  MedicineHistory,
  MissingFileRow,
  RecordPrivacyNotice,
  StockCard,
  VaccinationReminders,
};
