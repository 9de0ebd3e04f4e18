import { normalizeText } from '../normalizeText';

// The form is free text in either language. The first match wins: "Brausetablette" is a tablet.
const FORM_PATTERNS = {
  tablet: /tablet|\btabl?\b|\btbl\b|dragee|\bpill|lozenge|pastille/,
  capsule: /capsule|kapsel/,
  inhaler: /inhal|aerosol|nebuli[sz]|vernebl/,
  injection: /inje[ck]t|spritze|syringe|\bpen\b|fertigpen|ampoule|ampulle|infusion/,
  spray: /spray/,
  drops: /drop|tropfen/,
  syrup: /s[iy]rup|saft|suspension|solution|liquid|lo?e?sung/,
  patch: /patch|plaster|pflaster/,
  ointment: /ointment|cream|salbe|creme|lotion|gel\b/,
  suppository: /supposit|zae?pfchen/,
};

/** Returns a key of `FORM_PATTERNS`, or undefined if `form` is empty or unknown. */
export function classifyForm(form) {
  const text = normalizeText(form ?? '');
  return Object.keys(FORM_PATTERNS).find((name) => FORM_PATTERNS[name].test(text));
}
