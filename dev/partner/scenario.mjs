import { z } from 'zod';

export const OUTCOMES = {
  prescription: 'The visit ends with a prescription and a video',
  noPrescription: 'The visit ends with advice and a video',
  referral: 'The doctor refers the patient to a practice',
  expiredPrescription: 'The visit ends with a prescription that has expired',
  invalidMedia: 'The visit ends with a prescription and a video whose URL is invalid',
  slotTaken: 'Another patient takes the next slot that is booked',
  outage: 'Every request fails until another outcome is chosen',
};

// A fault applies to every booking, cancellation and redemption until another is chosen.
export const FAULTS = {
  none: 'Requests are answered at once',
  lateRequest: 'A request takes effect, and is answered, after delaySeconds',
  lateResponse: 'A request takes effect at once, and is answered after delaySeconds',
  lostResponse: 'A request takes effect, and its connection closes without an answer',
};

export const DEFAULT_SCENARIO = {
  outcome: 'prescription',
  fault: 'none',
  // Longer than the server's default PARTNER_TIMEOUT_SECONDS.
  delaySeconds: 10,
  // From entering the queue until the doctor joins.
  waitSeconds: 6,
  // From then until the doctor ends the call, unless the patient hangs up first.
  callSeconds: 120,
  // How long before its slot a scheduled visit enters the queue.
  leadSeconds: 0,
  // From a redemption until the medicine is handed over.
  redemptionSeconds: 120,
};

const secondsSchema = z.number().nonnegative();

export const scenarioChangesSchema = z
  .strictObject({
    outcome: z.enum(Object.keys(OUTCOMES)),
    fault: z.enum(Object.keys(FAULTS)),
    delaySeconds: secondsSchema,
    waitSeconds: secondsSchema,
    callSeconds: secondsSchema,
    leadSeconds: secondsSchema,
    redemptionSeconds: secondsSchema,
  })
  .partial();
