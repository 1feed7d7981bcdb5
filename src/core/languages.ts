export interface Language {
  /** The ML Kit tag. */
  tag: string;
  englishName: string;
  nativeName: string;
}

/** The languages that ML Kit translates, sorted by `englishName`. */
export const LANGUAGES: readonly Language[] = [
  { tag: 'af', englishName: 'Afrikaans', nativeName: 'Afrikaans' },
  { tag: 'sq', englishName: 'Albanian', nativeName: 'Shqip' },
  { tag: 'ar', englishName: 'Arabic', nativeName: 'العربية' },
  { tag: 'be', englishName: 'Belarusian', nativeName: 'Беларуская' },
  { tag: 'bn', englishName: 'Bengali', nativeName: 'বাংলা' },
  { tag: 'bg', englishName: 'Bulgarian', nativeName: 'Български' },
  { tag: 'ca', englishName: 'Catalan', nativeName: 'Català' },
  { tag: 'zh', englishName: 'Chinese', nativeName: '中文' },
  { tag: 'hr', englishName: 'Croatian', nativeName: 'Hrvatski' },
  { tag: 'cs', englishName: 'Czech', nativeName: 'Čeština' },
  { tag: 'da', englishName: 'Danish', nativeName: 'Dansk' },
  { tag: 'nl', englishName: 'Dutch', nativeName: 'Nederlands' },
  { tag: 'en', englishName: 'English', nativeName: 'English' },
  { tag: 'eo', englishName: 'Esperanto', nativeName: 'Esperanto' },
  { tag: 'et', englishName: 'Estonian', nativeName: 'Eesti' },
  { tag: 'fi', englishName: 'Finnish', nativeName: 'Suomi' },
  { tag: 'fr', englishName: 'French', nativeName: 'Français' },
  { tag: 'gl', englishName: 'Galician', nativeName: 'Galego' },
  { tag: 'ka', englishName: 'Georgian', nativeName: 'ქართული' },
  { tag: 'de', englishName: 'German', nativeName: 'Deutsch' },
  { tag: 'el', englishName: 'Greek', nativeName: 'Ελληνικά' },
  { tag: 'gu', englishName: 'Gujarati', nativeName: 'ગુજરાતી' },
  { tag: 'ht', englishName: 'Haitian Creole', nativeName: 'Kreyòl ayisyen' },
  { tag: 'he', englishName: 'Hebrew', nativeName: 'עברית' },
  { tag: 'hi', englishName: 'Hindi', nativeName: 'हिन्दी' },
  { tag: 'hu', englishName: 'Hungarian', nativeName: 'Magyar' },
  { tag: 'is', englishName: 'Icelandic', nativeName: 'Íslenska' },
  { tag: 'id', englishName: 'Indonesian', nativeName: 'Bahasa Indonesia' },
  { tag: 'ga', englishName: 'Irish', nativeName: 'Gaeilge' },
  { tag: 'it', englishName: 'Italian', nativeName: 'Italiano' },
  { tag: 'ja', englishName: 'Japanese', nativeName: '日本語' },
  { tag: 'kn', englishName: 'Kannada', nativeName: 'ಕನ್ನಡ' },
  { tag: 'ko', englishName: 'Korean', nativeName: '한국어' },
  { tag: 'lv', englishName: 'Latvian', nativeName: 'Latviešu' },
  { tag: 'lt', englishName: 'Lithuanian', nativeName: 'Lietuvių' },
  { tag: 'mk', englishName: 'Macedonian', nativeName: 'Македонски' },
  { tag: 'ms', englishName: 'Malay', nativeName: 'Bahasa Melayu' },
  { tag: 'mt', englishName: 'Maltese', nativeName: 'Malti' },
  { tag: 'mr', englishName: 'Marathi', nativeName: 'मराठी' },
  { tag: 'no', englishName: 'Norwegian', nativeName: 'Norsk' },
  { tag: 'fa', englishName: 'Persian', nativeName: 'فارسی' },
  { tag: 'pl', englishName: 'Polish', nativeName: 'Polski' },
  { tag: 'pt', englishName: 'Portuguese', nativeName: 'Português' },
  { tag: 'ro', englishName: 'Romanian', nativeName: 'Română' },
  { tag: 'ru', englishName: 'Russian', nativeName: 'Русский' },
  { tag: 'sk', englishName: 'Slovak', nativeName: 'Slovenčina' },
  { tag: 'sl', englishName: 'Slovenian', nativeName: 'Slovenščina' },
  { tag: 'es', englishName: 'Spanish', nativeName: 'Español' },
  { tag: 'sw', englishName: 'Swahili', nativeName: 'Kiswahili' },
  { tag: 'sv', englishName: 'Swedish', nativeName: 'Svenska' },
  { tag: 'tl', englishName: 'Tagalog', nativeName: 'Tagalog' },
  { tag: 'ta', englishName: 'Tamil', nativeName: 'தமிழ்' },
  { tag: 'te', englishName: 'Telugu', nativeName: 'తెలుగు' },
  { tag: 'th', englishName: 'Thai', nativeName: 'ไทย' },
  { tag: 'tr', englishName: 'Turkish', nativeName: 'Türkçe' },
  { tag: 'uk', englishName: 'Ukrainian', nativeName: 'Українська' },
  { tag: 'ur', englishName: 'Urdu', nativeName: 'اردو' },
  { tag: 'vi', englishName: 'Vietnamese', nativeName: 'Tiếng Việt' },
  { tag: 'cy', englishName: 'Welsh', nativeName: 'Cymraeg' },
];

/** Subtags from Android or from language identification for which ML Kit has another tag. */
const TAG_ALIASES = new Map([
  ['fil', 'tl'],
  ['in', 'id'],
  ['iw', 'he'],
  ['nb', 'no'],
  ['nn', 'no'],
]);

/** Returns the ML Kit tag for `bcp47Tag`, or null when no model translates it. */
export function findSupportedLanguage(bcp47Tag: string): string | null {
  const [primarySubtag = '', ...otherSubtags] = bcp47Tag.toLowerCase().split(/[-_]/);
  // A model reads its language's own script only, so romanized text such as ja-Latn has none.
  if (otherSubtags.includes('latn')) return null;
  const tag = TAG_ALIASES.get(primarySubtag) ?? primarySubtag;
  return LANGUAGES.some((language) => language.tag === tag) ? tag : null;
}
