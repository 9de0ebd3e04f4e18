import { useTranslation } from 'react-i18next';

import { IsHyphenatedContext } from '../components/Text';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';

/** Enables hyphenation for German in a compact layout, where a word can be wider than its line. */
export function HyphenationProvider({ children }) {
  const { i18n } = useTranslation();
  const isCompact = useIsCompactLayout();
  return (
    <IsHyphenatedContext value={isCompact && i18n.language === 'de'}>
      {children}
    </IsHyphenatedContext>
  );
}
