import { format } from 'date-fns/format';
import { formatDistance } from 'date-fns/formatDistance';
import { isThisYear } from 'date-fns/isThisYear';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';

import { KIBIBYTE, MEBIBYTE } from '../constants/attachmentLimits';

const LOCALES = {
  en: { locale: enGB, dayPattern: 'd' },
  de: { locale: de, dayPattern: 'd.' },
};

// parseISO reads a calendar date as local midnight; the Date constructor would read it as UTC.
const toDate = (value) => (typeof value === 'string' ? parseISO(value) : value);

/** Date arguments may be a Date, milliseconds, an ISO timestamp or a `YYYY-MM-DD` string. */
export function createFormatters(language) {
  const { locale, dayPattern } = LOCALES[language];
  const euroOptions = { style: 'currency', currency: 'EUR' };
  const moneyFormat = new Intl.NumberFormat(locale.code, euroOptions);
  const roundedMoneyFormat = new Intl.NumberFormat(locale.code, {
    ...euroOptions,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const amountFormat = new Intl.NumberFormat(locale.code, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
    useGrouping: false,
  });
  const decimalFormat = new Intl.NumberFormat(locale.code, { maximumFractionDigits: 1 });

  const formatPattern = (value, pattern) => format(toDate(value), pattern, { locale });
  const formatDate = (value) => formatPattern(value, `${dayPattern} MMMM yyyy`);
  const formatTime = (value) => formatPattern(value, 'HH:mm');
  /** Omits the year when it is the current one. */
  const formatShortDate = (value) =>
    isThisYear(toDate(value)) ? formatPattern(value, `${dayPattern} MMMM`) : formatDate(value);

  return {
    formatPattern,
    formatDate,
    formatShortDate,
    formatTime,
    formatDateTime: (value) => `${formatShortDate(value)}, ${formatTime(value)}`,
    formatMonth: (value) => formatPattern(value, 'LLLL yyyy'),
    formatRelativeTime: (value, now) =>
      formatDistance(toDate(value), now, { locale, addSuffix: true }),
    /** Without a currency or grouping, as a money field and a banking app take it. */
    formatAmount: (cents) => amountFormat.format(cents / 100),
    formatMoney: (cents) => moneyFormat.format(cents / 100),
    /** Omits the cents of a whole amount, and never rounds. */
    formatShortMoney: (cents) =>
      (cents % 100 === 0 ? roundedMoneyFormat : moneyFormat).format(cents / 100),
    formatByteCount: (byteCount) =>
      byteCount < MEBIBYTE
        ? `${Math.ceil(byteCount / KIBIBYTE)} KB`
        : `${decimalFormat.format(byteCount / MEBIBYTE)} MB`,
  };
}
