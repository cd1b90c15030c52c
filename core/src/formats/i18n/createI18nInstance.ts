import { isolateLeftToRight } from '@retail/common/text';
import { createInstance, type i18n, type InitOptions } from 'i18next';

/** Creates an initialized i18next instance with the options and formatters that core and the app share. */
export function createI18nInstance(options: Pick<InitOptions, 'lng' | 'defaultNS' | 'resources'>): i18n {
  const instance = createInstance();
  void instance.init({
    ...options,
    fallbackLng: false,
    // React Native renders strings as text, and each file writer escapes values for its own format.
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  // Translations use it as `{{value, ltr}}`.
  instance.services.formatter?.add('ltr', (value) => isolateLeftToRight(String(value)));
  return instance;
}
