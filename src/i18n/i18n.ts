import 'intl-pluralrules';

import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { ja } from './ja';
import { ko } from './ko';
import { appendParticle, type ParticlePair } from './koreanParticle';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ko: { translation: ko }, ja: { translation: ja } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

// Used in Korean strings as {{name, particle(pair: 을/를)}}.
i18n.services.formatter?.add('particle', (name, _language, options: { pair: ParticlePair }) =>
  appendParticle(String(name), options.pair),
);

export { i18n };
