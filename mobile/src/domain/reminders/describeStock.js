import { addCalendarDays } from '../../utils/calendar';
import { joinLabels } from '../../utils/joinLabels';
import { formatDay, formatOnDay } from '../record/describeDosage';
import { findUnitName } from '../record/quantities';

/** A unit that the app does not know keeps the user's spelling. Without a `count` it is plural. */
export function formatUnit(unit, t, count = 0) {
  const unitName = findUnitName(unit);
  return unitName ? t(`stock.units.${unitName}`, { count }) : unit;
}

/** "9 tablets" */
export function formatQuantity(quantity, unit, t) {
  return `${t('stock.number', { quantity })} ${formatUnit(unit, t, quantity)}`.trim();
}

const isUsedUp = ({ remainingQuantity, forecast }) =>
  remainingQuantity <= 0 || forecast.dayCount === 0;

/** For a stock whose forecast is a shortage. */
export function describeDaysLeft(stock, t) {
  return isUsedUp(stock)
    ? t('stock.notEnough')
    : t('stock.daysLeft', { count: stock.forecast.dayCount });
}

function describeForecast(stock, context) {
  const { t } = context;
  const { type, shortageDate, lastDate, amount } = stock.forecast;
  if (type === 'unscheduled') return null;
  if (type === 'course') return t('stock.forecast.course', { day: formatOnDay(lastDate, context) });
  if (type === 'unknown') return t(`stock.forecast.${amount ? 'unknown' : 'noAmount'}`, { amount });
  if (type !== 'shortage') return t(`stock.forecast.${type}`);
  return isUsedUp(stock)
    ? t('stock.forecast.lacking', { day: formatOnDay(shortageDate, context) })
    : t('stock.forecast.until', { day: formatDay(addCalendarDays(shortageDate, -1), context) });
}

/** Returns the `title` and the `caption` of a stock. `context` is `{ t, formatters, today }`. */
export function describeStock(stock, context) {
  const { t } = context;
  const { unknownAmount: amount, remainingQuantity, count, forecast } = stock;
  if (amount !== null) {
    const caption = t(`stock.unknown.${amount ? 'amount' : 'noAmount'}`, { amount });
    return { title: t('stock.unknown.title'), caption };
  }
  if (remainingQuantity < 0) return { title: t('stock.empty'), caption: t('stock.overdrawn') };

  const quantity = formatQuantity(remainingQuantity, count.value.unit, t);
  const caption = describeForecast(stock, context);
  if (remainingQuantity === 0) return { title: t('stock.empty'), caption };
  return forecast.type === 'shortage' && !isUsedUp(stock)
    ? { title: describeDaysLeft(stock, t), caption: joinLabels(quantity, caption) }
    : { title: t('stock.quantityLeft', { quantity }), caption };
}
