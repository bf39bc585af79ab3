import { use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { STRINGS } from './en';
import './plural-rules';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof STRINGS;
  }
}

void addPlugin(initReactI18next).init({
  lng: 'en',
  resources: { en: STRINGS },
  defaultNS: 'common',
  initAsync: false,
  // React renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});
