import { listLanguageSections } from './listLanguageSections';

it.each([
  ['Spanish', 'es'],
  [' espanol ', 'es'],
  ['日本', 'ja'],
  ['РУС', 'ru'],
  ['portugese', 'pt'],
  ['viet', 'vi'],
])('ranks the intended language first for "%s"', (query, expectedTag) => {
  expect(listLanguageSections(query, 'en', {})[0]?.data[0]?.tag).toBe(expectedTag);
});

it('returns no section without a match', () => {
  expect(listLanguageSections('Klingon', 'en', {})).toEqual([]);
});

it('lists the target and the downloaded languages first', () => {
  const [section] = listLanguageSections('', 'ja', { en: 'downloaded', de: 'not-downloaded' });
  expect(section?.data.map(({ tag }) => tag)).toEqual(['en', 'ja']);
});

it('lists each language once without a query', () => {
  const sections = listLanguageSections('', 'ja', { en: 'downloaded' });
  expect(sections.flatMap(({ data }) => data)).toHaveLength(59);
});
