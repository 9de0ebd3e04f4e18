import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { toCalendarDate } from '@tilia/mobile/src/utils/dates';
import { add } from 'date-fns/add';

export const deriveBytes = (label) => sha256(utf8ToBytes(label));

export const deriveUuid = (label) =>
  bytesToHex(deriveBytes(label)).replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');

/** Dates are relative to today, so that something is always due. */
export const getRelativeDate = (duration) => toCalendarDate(add(new Date(), duration));
