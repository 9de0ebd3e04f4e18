import { createHash } from 'node:crypto';

/** Derives a UUID from `parts`. The API ignores a repeated id, so a repeated seed adds nothing. */
export function deriveId(...parts) {
  const digest = createHash('sha256').update(parts.join('/')).digest('hex');
  return digest.replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}
