// Hermes has no Intl.PluralRules, and i18next applies English rules without it.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/pt-PT.js';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '../utils/language';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { pt } from './pt';

// The bare tag `pt` selects the Brazilian plural rules, in which 0 is singular.
// `supportedLngs` resolves a request for `pt` to `pt-PT`.
const resources = {
  en: { translation: en },
  es: { translation: es },
  fr: { translation: fr },
  'pt-PT': { translation: pt },
};

/** Returns an initialized i18next instance for `I18nextProvider`. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    supportedLngs: Object.keys(resources),
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
