import { KeyGrid } from './KeyGrid';
import { HeroCard } from '../../components/HeroCard';
import { SYNC_KEY_LENGTH, normalizeSyncKey } from '../../utils/syncKey';

/** Repeats the input's `text` in the groups of the user's copy, for comparing the two. */
export function TypedKeyCard({ text }) {
  const characters = normalizeSyncKey(text).padEnd(SYNC_KEY_LENGTH, '•').slice(0, SYNC_KEY_LENGTH);
  return (
    <HeroCard aria-hidden>
      <KeyGrid syncKey={characters} />
    </HeroCard>
  );
}
