import { randomUUID } from 'node:crypto';

import { getBerlinDate } from './time.mjs';

const PRESCRIPTION_VALIDITY_DAYS = 90;

export const DOCTOR_NAME = 'Dr. Aylin Demir';

const TEXTS = {
  en: {
    specialty: 'General medicine',
    advice:
      'Viral throat infection. Rest and drink plenty. See a doctor in person if the fever lasts more than three days.',
    referral:
      'Your symptoms need a physical examination. Please visit a practice near you today or tomorrow.',
    videoTitle: 'Breathing exercise',
    strength: '600 mg',
    form: 'Film-coated tablets',
    instructions: 'One tablet up to three times a day, with food.',
  },
  de: {
    specialty: 'Allgemeinmedizin',
    advice:
      'Viraler Racheninfekt. Schonen Sie sich und trinken Sie viel. Gehen Sie in eine Praxis, wenn das Fieber länger als drei Tage anhält.',
    referral:
      'Ihre Beschwerden erfordern eine körperliche Untersuchung. Bitte gehen Sie heute oder morgen in eine Praxis in Ihrer Nähe.',
    videoTitle: 'Atemübung',
    strength: '600 mg',
    form: 'Filmtabletten',
    instructions: 'Bis zu dreimal täglich eine Tablette zu einer Mahlzeit.',
  },
};

const CHILD_TEXTS = {
  en: {
    specialty: 'Paediatrics',
    referral:
      'Your child’s symptoms need a physical examination. Please visit a practice near you today or tomorrow.',
    strength: '20 mg/ml',
    form: 'Oral suspension',
    instructions: '5 ml for fever, at least six hours apart and up to three times a day.',
  },
  de: {
    specialty: 'Kinder- und Jugendmedizin',
    advice:
      'Viraler Racheninfekt. Ihr Kind braucht Ruhe und sollte viel trinken. Gehen Sie in eine Praxis, wenn das Fieber länger als drei Tage anhält.',
    referral:
      'Die Beschwerden Ihres Kindes erfordern eine körperliche Untersuchung. Bitte gehen Sie heute oder morgen in eine Praxis in Ihrer Nähe.',
    strength: '20 mg/ml',
    form: 'Saft',
    instructions:
      'Bei Fieber 5 ml, im Abstand von mindestens sechs Stunden, bis zu dreimal täglich.',
  },
};

export const LANGUAGES = Object.keys(TEXTS);

export const getTexts = ({ language, isChild }) => ({
  ...TEXTS[language],
  ...(isChild && CHILD_TEXTS[language]),
});

function buildPrescription(texts, outcome, issuedAt) {
  return {
    id: randomUUID(),
    medication: 'Ibuprofen',
    strength: texts.strength,
    form: texts.form,
    instructions: texts.instructions,
    issuedAt,
    validUntil: getBerlinDate(outcome === 'expiredPrescription' ? -1 : PRESCRIPTION_VALIDITY_DAYS),
  };
}

/** Returns the fields that a visit gains when its call ends with `outcome`. */
export function buildVisitResult(outcome, visit) {
  const texts = getTexts(visit);
  const endedAt = new Date().toISOString();
  if (outcome === 'referral') {
    return { status: 'referredInPerson', endedAt, summary: texts.referral };
  }
  return {
    status: 'completed',
    endedAt,
    summary: texts.advice,
    hasInvalidMedia: outcome === 'invalidMedia',
    prescriptions: outcome === 'noPrescription' ? [] : [buildPrescription(texts, outcome, endedAt)],
  };
}
