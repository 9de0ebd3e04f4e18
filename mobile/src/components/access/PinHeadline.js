import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { Column } from '../layout';
import { Logo } from '../Logo';
import { TranslatedHeadline } from '../TranslatedHeadline';

/** A compact layout omits the logo, so that the cells fit above the keypad. */
export function PinHeadline({ textKey }) {
  const isCompact = useIsCompactLayout();
  return (
    <Column gap="$md" marginTop="$xl" marginBottom="$md">
      {!isCompact && <Logo size={54} alignSelf="center" />}
      <TranslatedHeadline isCentered textKey={textKey} />
    </Column>
  );
}
