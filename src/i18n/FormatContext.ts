import { createContext, useContext } from 'react';
import {
  createTimeFormatter,
  getLocalizedText,
  type Language,
  type LocalizedText,
  type TimeFormatOptions,
} from '../../domain/src';

export function createFormat(options: TimeFormatOptions) {
  const { language } = options;
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 2 });
  return {
    ...createTimeFormatter(options),
    language,
    formatNumber: (value: number) => numberFormat.format(value),
    localize: (text: LocalizedText) => getLocalizedText(text, language),
  };
}

export type Format = ReturnType<typeof createFormat>;

export const FormatContext = createContext<Format | null>(null);

/** Formats times, numbers and editors' text for the player's language, zone and clock style. */
export function useFormat(): Format {
  const format = useContext(FormatContext);
  if (!format) {
    throw new Error('useFormat requires a LanguageProvider.');
  }
  return format;
}

export function useLanguage(): Language {
  return useFormat().language;
}
