import { createInstance, type i18n as I18n, type TFunction } from 'i18next';

import type { Region } from '../domain/limits';
import { en } from './en';
import { createFormat, type Format, type Locale } from './format';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** All that is needed to put a fact into a sentence, on screen, in a reminder, in a report or aloud. */
export interface Words {
  t: TFunction;
  format: Format;
  region: Region;
}

export function createWords(locale: Locale): Words & { i18n: I18n } {
  const i18n = createInstance();
  void i18n.init({
    // Hermes has no Intl.PluralRules. For a bare language code i18next then uses one/other, as English does.
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    showSupportNotice: false,
    // Text is never markup on a phone, and the report escapes for itself.
    interpolation: { escapeValue: false },
  });
  const format = createFormat(locale);
  i18n.services.formatter?.add('number', (value: number) => format.number(value));
  return { i18n, t: i18n.t, format, region: locale.region };
}

/** Facts on one line. */
export const dotted = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(' · ');

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
