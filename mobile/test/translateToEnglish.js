import { createInstance } from 'i18next';

import { resources } from '../src/i18n/resources';

const i18n = createInstance();
i18n.init({ resources, lng: 'en', initAsync: false, interpolation: { escapeValue: false } });

/** The `t` argument for tests of pure functions. */
export const translateToEnglish = i18n.t;
