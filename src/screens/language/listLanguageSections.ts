import Fuse from 'fuse.js';
import { LANGUAGES, type Language } from '@/core/languages';
import type { TranslationStoreState } from '@/stores/translationStore';

interface LanguageSection {
  title: string;
  data: Language[];
}

const searchIndex = new Fuse(LANGUAGES, {
  keys: ['englishName', 'nativeName'],
  ignoreDiacritics: true,
  threshold: 0.25,
});

/** Lists the matches of `query`, or without one, the languages in use and then all others. */
export function listLanguageSections(
  query: string,
  targetLang: string,
  modelStatuses: TranslationStoreState['modelStatuses'],
): LanguageSection[] {
  if (query.trim() !== '') {
    const matches = searchIndex.search(query.trim()).map(({ item }) => item);
    return matches.length === 0 ? [] : [{ title: 'Results', data: matches }];
  }
  const isInUse = ({ tag }: Language): boolean =>
    tag === targetLang || (modelStatuses[tag] ?? 'not-downloaded') !== 'not-downloaded';
  return [
    { title: 'Your languages', data: LANGUAGES.filter(isInUse) },
    { title: 'More languages', data: LANGUAGES.filter((language) => !isInUse(language)) },
  ];
}
