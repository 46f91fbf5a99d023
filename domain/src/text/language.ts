export const LANGUAGES = ['en', 'es', 'pt-BR', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

/** English is required because it is the fallback for a missing translation. */
export type LocalizedText = { en: string } & Partial<Record<Language, string>>;

export function getLocalizedText(text: LocalizedText, language: Language): string {
  return text[language] || text.en;
}
