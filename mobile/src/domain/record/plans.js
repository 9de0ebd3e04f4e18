/** @returns {'upcoming' | 'current' | 'ended'} */
export function getPlanStatus({ validFrom, validTo }, today) {
  if (validFrom > today) return 'upcoming';
  return validTo && validTo < today ? 'ended' : 'current';
}

export function describeValidity(plan, { t, formatDate, today }) {
  const from = formatDate(plan.validFrom);
  if (plan.validTo) return t('record.plan.period', { from, to: formatDate(plan.validTo) });
  return t(plan.validFrom > today ? 'record.plan.from' : 'record.plan.since', { from });
}
