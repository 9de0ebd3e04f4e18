import { format } from 'date-fns/format';

import { getFullName } from '../getFullName';
import { getPrescriptionTitle, getRedemptionState } from '../visits/prescriptions';
import { getPatientTextOptions, getStatusName, getVisitTime } from '../visits/visits';

const joinParts = (...parts) => parts.filter(Boolean).join(', ');

function describeStatus(visit, t) {
  const { pendingRequest } = visit;
  if (pendingRequest) return t(`visits.pending.${pendingRequest}.label`);
  return t(`visits.status.${getStatusName(visit)}`, { defaultValue: t('visits.status.requested') });
}

function describePrescription(prescription, t) {
  const state = t(`visits.redemption.${getRedemptionState(prescription)}.label`);
  const title = joinParts(getPrescriptionTitle(prescription), prescription.form);
  return [`${t('visits.prescription.title')}: ${title} (${state})`, prescription.instructions];
}

function describeVisit(visit, { t, account }) {
  const { patient, doctor, symptoms, summary, prescriptions } = visit;
  return [
    joinParts(
      format(getVisitTime(visit), 'yyyy-MM-dd HH:mm'),
      getFullName(patient ?? account),
      describeStatus(visit, t),
    ),
    doctor && joinParts(doctor.name, doctor.specialty),
    `${t('visits.symptoms.label', getPatientTextOptions(patient))}: ${symptoms}`,
    summary && `${t('visits.summary.title')}: ${summary}`,
    ...prescriptions.flatMap((prescription) => describePrescription(prescription, t)),
  ].filter(Boolean);
}

/** Returns a paragraph of plain text for each of `visits`, which hold their `prescriptions`. */
export const buildVisitText = (visits, context) =>
  visits.map((visit) => `${describeVisit(visit, context).join('\r\n')}\r\n`).join('\r\n');
