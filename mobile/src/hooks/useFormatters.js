import { useTranslation } from 'react-i18next';

import { createFormatters } from '../i18n/createFormatters';

const FORMATTERS = { en: createFormatters('en'), de: createFormatters('de') };

export function useFormatters() {
  const { i18n } = useTranslation();
  return FORMATTERS[i18n.language];
}
