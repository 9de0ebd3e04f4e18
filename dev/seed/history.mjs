// A year of the fully insured family's documents, oldest first. An item is [code, text, cents].
// The insurer pays the patient's rate on all but `exclusion.cents`. Jonas sends nothing, which
// keeps his premium refund. Only an invoice that the family has not paid has `dueInDays`.
import {
  AUSTRIAN_PRACTICE,
  DENTIST,
  GENERAL_PRACTICE,
  ITALIAN_PRACTICE,
  PEDIATRICIAN,
  PHARMACY,
  PHYSIOTHERAPIST,
  RADIOLOGIST,
} from './providers.mjs';

const CONSULTATION = ['1', 'Beratung', 1072];
const LONG_CONSULTATION = ['3', 'Eingehende Beratung', 2011];
const EXAMINATION = ['5', 'Symptombezogene Untersuchung', 1072];
const ORGAN_EXAMINATION = ['7', 'Untersuchung eines Organsystems', 2145];
const REPORT = ['75', 'Ausführlicher Befundbericht', 1743];

function buildTherapyItems(sessionCount) {
  return Array.from({ length: sessionCount }, (_, index) => [
    ['21201', `Manuelle Therapie, ${index + 1}. Termin`, 3850],
    ['21501', 'Wärmepackung', 1620],
  ]).flat();
}

const SUBMISSION_DEFAULTS = {
  type: 'invoice',
  fileFormat: 'jpeg',
  foreign: false,
  status: 'received',
};

export const SUBMISSIONS = [
  {
    daysAgo: 352,
    provider: DENTIST,
    items: [
      ['0010', 'Eingehende Untersuchung', 1294],
      ['1040', 'Professionelle Zahnreinigung, 28 Zähne', 10136],
      ['1020', 'Lokale Fluoridierung', 647],
    ],
  },
  {
    daysAgo: 321,
    provider: PEDIATRICIAN,
    patient: 'Emil',
    items: [CONSULTATION, ORGAN_EXAMINATION, ['1415', 'Ohrmikroskopie', 1220]],
  },
  {
    daysAgo: 320,
    type: 'prescription',
    provider: PHARMACY,
    patient: 'Emil',
    items: [
      ['1', 'Amoxicillin 250 mg/5 ml Saft, 100 ml', 1489],
      ['2', 'Ibuprofen 40 mg/ml Saft, 100 ml', 697],
    ],
  },
  {
    daysAgo: 274,
    provider: RADIOLOGIST,
    fileFormat: 'pdf',
    items: [
      CONSULTATION,
      ['5729', 'MRT des rechten Kniegelenks', 25180],
      ['5731', 'Ergänzende Serie', 10492],
      ['5733', 'Computergesteuerte Analyse', 4663],
      REPORT,
    ],
  },
  {
    daysAgo: 231,
    provider: PHYSIOTHERAPIST,
    note: {
      en: 'Physiotherapy after my knee injury.',
      de: 'Physiotherapie nach meiner Knieverletzung.',
    },
    exclusion: {
      cents: 9720,
      reason: {
        en: 'The heat packs (€97.20) need a prescription.',
        de: 'Für die Wärmepackungen (97,20 €) fehlt die Verordnung.',
      },
      paidDaysAgo: 154,
    },
    items: buildTherapyItems(6),
  },
  {
    daysAgo: 168,
    provider: ITALIAN_PRACTICE,
    patient: 'Mila',
    foreign: true,
    note: {
      en: 'Mila had an earache on holiday in South Tyrol.',
      de: 'Mila hatte im Urlaub in Südtirol Ohrenschmerzen.',
    },
    items: [
      ['1', 'Visita medica · Untersuchung', 7000],
      ['2', 'Otoscopia · Ohrspiegelung', 2500],
    ],
  },
  {
    daysAgo: 126,
    provider: PEDIATRICIAN,
    patient: 'Mila',
    items: [
      CONSULTATION,
      ['26', 'Früherkennungsuntersuchung', 6033],
      ['375', 'Schutzimpfung', 1072],
    ],
  },
  {
    daysAgo: 88,
    firstRejectReason: { en: 'The page is unreadable', de: 'Die Seite ist nicht lesbar' },
    provider: GENERAL_PRACTICE,
    fileFormat: 'pdf',
    items: [
      ['29', 'Gesundheitsuntersuchung', 5899],
      ['250', 'Blutentnahme', 420],
      ['3550', 'Blutbild', 402],
      ['4030', 'TSH', 1676],
      ['417', 'Ultraschall der Schilddrüse', 2815],
      ['651', 'Ruhe-EKG', 2654],
    ],
  },
  {
    daysAgo: 86,
    type: 'prescription',
    provider: PHARMACY,
    items: [['1', 'L-Thyroxin 75 µg, 100 Tabletten', 1612]],
  },
  {
    daysAgo: 41,
    type: 'contractDoc',
    fileFormat: 'pdf',
    title: 'Änderung der Bankverbindung',
    note: { en: 'Our new bank account.', de: 'Unsere neue Bankverbindung.' },
    lines: [
      'Sehr geehrte Damen und Herren,',
      '',
      'bitte verwenden Sie ab dem nächsten Monat für Beiträge und Erstattungen unser neues Konto:',
      'IBAN DE00 1234 5678 0000 4821 09',
      '',
      'Mit freundlichen Grüßen',
    ],
  },
  {
    daysAgo: 25,
    provider: PHYSIOTHERAPIST,
    status: 'rejected',
    rejectReason: { en: 'Page 2 is unreadable', de: 'Seite 2 ist nicht lesbar' },
    blurredPageIndex: 1,
    items: buildTherapyItems(5),
  },
  {
    daysAgo: 13,
    dueInDays: 16,
    privateNote: 'Ask about the shade matching at the next check-up.',
    provider: DENTIST,
    fileFormat: 'pdf',
    exclusion: {
      cents: 12_000,
      reason: {
        en: 'The shade matching (€120.00) is not part of your tariff.',
        de: 'Die Farbanpassung (120,00 €) ist in Ihrem Tarif nicht enthalten.',
      },
    },
    items: [
      ['0090', 'Infiltrationsanästhesie', 776],
      ['2170', 'Keramikinlay, Zahn 36', 22107],
      ['2197', 'Adhäsive Befestigung', 1682],
      ['§ 9', 'Zahntechnische Leistungen', 22860],
      ['§ 9', 'Individuelle Farbanpassung', 12000],
    ],
  },
  {
    daysAgo: 11,
    provider: AUSTRIAN_PRACTICE,
    patient: 'Mila',
    foreign: true,
    note: {
      en: 'Mila sprained her wrist on holiday.',
      de: 'Mila hat sich im Urlaub das Handgelenk verstaucht.',
    },
    items: [
      ['1', 'Erstordination', 9500],
      ['2', 'Röntgen Handgelenk, zwei Ebenen', 8400],
      ['3', 'Handgelenkschiene', 4270],
    ],
  },
  {
    daysAgo: 7,
    provider: PHYSIOTHERAPIST,
    items: buildTherapyItems(10),
  },
  {
    daysAgo: 6,
    dueInDays: 3,
    provider: GENERAL_PRACTICE,
    items: [LONG_CONSULTATION, EXAMINATION, ['298', 'Rachenabstrich', 536]],
  },
  {
    daysAgo: 1,
    type: 'prescription',
    provider: PHARMACY,
    patient: 'Mila',
    status: 'sent',
    items: [
      ['1', 'Salbutamol 100 µg Dosieraerosol', 1585],
      ['2', 'Cetirizin 1 mg/ml Saft, 150 ml', 1149],
    ],
  },
].map((submission) => ({ ...SUBMISSION_DEFAULTS, ...submission }));

/** They exist only in the preview's sample record. */
export const KEPT_INVOICES = [
  {
    daysAgo: 204,
    provider: DENTIST,
    items: [
      ['0010', 'Eingehende Untersuchung', 1294],
      ['1040', 'Professionelle Zahnreinigung, 28 Zähne', 10136],
    ],
  },
  {
    daysAgo: 109,
    provider: RADIOLOGIST,
    privateNote: 'Shoulder, after the bike accident.',
    items: [
      CONSULTATION,
      ['5729', 'MRT des linken Schultergelenks', 25180],
      ['5731', 'Ergänzende Serie', 10492],
      REPORT,
    ],
  },
  { daysAgo: 31, provider: PHYSIOTHERAPIST, dueInDays: -2, items: buildTherapyItems(4) },
  {
    daysAgo: 2,
    provider: GENERAL_PRACTICE,
    dueInDays: 27,
    items: [LONG_CONSULTATION, ORGAN_EXAMINATION, ['375', 'Schutzimpfung', 1072]],
  },
].map((invoice) => ({ ...invoice, patient: 'Jonas' }));

export const getInvoiceNumber = ({ daysAgo }) => String(58_400 - daysAgo * 37);

export const STATEMENT_TITLE = { en: 'Benefit statement', de: 'Leistungsabrechnung' };
export const CORRECTION_LABEL = { en: 'corrected', de: 'korrigiert' };

// A statement settles the invoices and prescriptions received since the previous one. With
// `replacesDaysAgo`, it corrects a statement of that day that paid half as much.
export const STATEMENTS = [
  { daysAgo: 343, read: true },
  { daysAgo: 311, read: true },
  { daysAgo: 266, read: true },
  { daysAgo: 222, read: true },
  { daysAgo: 154, read: true },
  { daysAgo: 118, read: true, replacesDaysAgo: 122 },
  { daysAgo: 78, read: true },
  { daysAgo: 8, read: true },
  { daysAgo: 5, read: false },
  { daysAgo: 2, read: false },
];
