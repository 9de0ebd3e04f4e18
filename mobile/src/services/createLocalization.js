import { createInstance } from 'i18next';

import { resources } from '../i18n/resources';

const FALLBACK_LANGUAGE = 'en';

/** Keeps `i18n` in the preferred language, or else in the phone's first supported one. */
export function createLocalization({ preferences, deviceStatus, systemSettings }) {
  function resolveLanguage() {
    const { language } = preferences.store.getState();
    const candidates = language === 'system' ? systemSettings.getLanguages() : [language];
    return candidates.find((candidate) => candidate in resources) ?? FALLBACK_LANGUAGE;
  }

  const i18n = createInstance();
  i18n.init({
    resources,
    lng: resolveLanguage(),
    fallbackLng: FALLBACK_LANGUAGE,
    initAsync: false,
    nsSeparator: false,
    // React renders strings as text, so HTML escaping would show up literally.
    interpolation: { escapeValue: false },
  });

  function updateLanguage() {
    const language = resolveLanguage();
    if (language !== i18n.language) i18n.changeLanguage(language);
  }

  function start() {
    updateLanguage();
    // Android keeps the app running while the user changes the phone's language.
    return [
      preferences.store.subscribe(updateLanguage),
      deviceStatus.store.subscribe(updateLanguage),
    ];
  }

  return { i18n, start };
}
