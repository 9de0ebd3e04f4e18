function listTriggerTimestamps({ type, timestamp, weekday, hour, minute }, startDate, endDate) {
  if (type === 'date') return [timestamp];
  const timestamps = [];
  for (let day = startDate.getDate(); ; day += 1) {
    const date = new Date(startDate.getFullYear(), startDate.getMonth(), day, hour, minute);
    if (date > endDate) return timestamps;
    if (type === 'daily' || date.getDay() === weekday) timestamps.push(date.getTime());
  }
}

/** Simulates the system: when `requests` fire after `startDate` and up to `endDate`, in order. */
export function listFiringTimestamps(requests, startDate, endDate) {
  return requests
    .flatMap(({ trigger }) => listTriggerTimestamps(trigger, startDate, endDate))
    .filter((timestamp) => timestamp > startDate && timestamp <= endDate)
    .sort((first, second) => first - second);
}
