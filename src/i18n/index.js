import { createInstance } from 'i18next';

import { englishCatalogue } from './en';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: englishCatalogue } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

export const t = i18n.getFixedT('en');
