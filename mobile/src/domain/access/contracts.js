import { toCalendarDate } from '../../utils/dates';
import { normalizeIdentifier } from '../normalizeInput';

/** A contract has one account at a time. The successor of a deleted account may have a new id. */
export const isSameContract = (first, second) =>
  normalizeIdentifier(first.policyNumber) === normalizeIdentifier(second.policyNumber);

/** `endsOn` is the last day of cover. It is absent from an account stored by version 1.0.0. */
export const hasCoverEnded = ({ endsOn }, now) => Boolean(endsOn) && endsOn < toCalendarDate(now);
