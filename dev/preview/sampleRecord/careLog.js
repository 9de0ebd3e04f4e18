import { toLocalDate } from '@tilia/mobile/src/utils/dates';

import { deriveUuid, getRelativeDate } from './derive';
import { getPersonId } from './family';

const MEDICINES = {
  Ibuprofen: { medicineId: deriveUuid('Emil/Ibuprofen'), strength: '20 mg/ml', amount: '5 ml' },
  Paracetamol: { medicineId: deriveUuid('Paracetamol'), strength: '40 mg/ml', amount: '6 ml' },
};

// The day's offset, the time, a temperature or a medicine, and whose phone recorded it.
const EMIL_EVENTS = [
  [-10, '18:10', 38.2, 'Hanna'],
  [-9, '07:30', 37.4, 'Hanna'],
  [-1, '16:30', 38.1, 'Hanna'],
  [-1, '20:05', 39.2, 'Jonas'],
  [-1, '22:35', 38.2, 'Jonas'],
  [-1, '18:10', 'Paracetamol', 'Jonas'],
  [0, '02:10', 39.6, 'Hanna'],
  [0, '02:16', 'Ibuprofen', 'Hanna'],
  [0, '05:00', 38.4, 'Hanna'],
  [0, '07:40', 'Paracetamol', 'Jonas'],
  [0, '09:20', 38.9, 'Hanna'],
];

function buildEvent([dayOffset, time, subject, ownerName]) {
  const date = getRelativeDate({ days: dayOffset });
  const instant = toLocalDate(date, time).toISOString();
  const isTemperature = typeof subject === 'number';
  const fields = isTemperature
    ? { celsius: subject, measuredAt: instant }
    : {
        ...MEDICINES[subject],
        medicineName: subject,
        status: 'taken',
        takenAt: instant,
        markedAt: instant,
        snoozedUntil: null,
        occurrence: null,
      };
  return {
    kind: isTemperature ? 'temperature' : 'intake',
    id: `${date}/${deriveUuid(`care/${date}/${time}`)}`,
    value: { personId: getPersonId('Emil'), date, ...fields },
    savedOn: date,
    deviceName: `${ownerName}’s phone`,
  };
}

function listIbuprofenEntries() {
  const personId = getPersonId('Emil');
  const { medicineId, strength, amount } = MEDICINES.Ibuprofen;
  const startDate = getRelativeDate({ days: -2 });
  const recurrence = { type: 'asNeeded', amount, minIntervalMinutes: 360, maxCountPer24Hours: 3 };
  const dosage = {
    periods: [{ startDate, endDate: null, recurrence, doses: [] }],
    stoppedOn: null,
  };
  return [
    {
      kind: 'medicine',
      id: medicineId,
      value: { personId, name: 'Ibuprofen', strength, form: 'syrup', notes: null, attachments: [] },
    },
    {
      kind: 'schedule',
      id: deriveUuid('schedule/Emil/Ibuprofen'),
      value: {
        personId,
        medicineId,
        isNotifying: true,
        dosage,
        history: [{ fromDate: startDate, dosage }],
      },
    },
  ].map((entry) => ({ ...entry, savedOn: startDate }));
}

function buildStockCount() {
  const date = getRelativeDate({ days: -12 });
  return {
    kind: 'stock',
    id: deriveUuid('stock/Levothyroxine'),
    value: {
      personId: getPersonId('Hanna'),
      medicineId: deriveUuid('Levothyroxine'),
      type: 'count',
      quantity: 22,
      unit: 'tablets',
      recordedAt: toLocalDate(date, '07:00').toISOString(),
    },
    savedOn: date,
  };
}

/** Emil's feverish night, and a stock of Hanna's that is running low. */
export function listCareLogEntries() {
  const events = EMIL_EVENTS.map(buildEvent).filter(
    ({ value }) => new Date(value.measuredAt ?? value.takenAt) < new Date(),
  );
  return [...listIbuprofenEntries(), ...events, buildStockCount()];
}
