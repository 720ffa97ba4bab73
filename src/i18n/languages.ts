export const UI_LANGUAGES = ['en', 'ko', 'ja'] as const;
export type UiLanguage = (typeof UI_LANGUAGES)[number];

/** Each language's own name, which is never translated. */
export const LANGUAGE_NAMES: Record<UiLanguage, string> = {
  en: 'English',
  ko: '한국어',
  ja: '日本語',
};

export function getLanguageOptions<Language extends UiLanguage>(
  languages: readonly Language[],
): { value: Language; label: string }[] {
  return languages.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
}
