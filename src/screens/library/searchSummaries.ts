import Fuse from 'fuse.js';
import { createNameKey } from '@/core/metadata/createNameKey';
import type { LyricsSummary, Track } from '@/core/model';

const MAX_TYPO_COUNT = 2;
const WORD_PATTERN = /[\p{L}\p{N}]\S*/gu;

// On Hermes each Unicode normalization is a call into Java, so both results are kept.
const keysByWord = new Map<string, string>();
const searchTextByTrack = new WeakMap<Track, string>();

/** Returns the words of `text` without case, accents and punctuation. */
function listWordKeys(text: string): string[] {
  return (text.match(WORD_PATTERN) ?? []).map((word) => {
    const key = keysByWord.get(word) ?? createNameKey(word);
    keysByWord.set(word, key);
    return key;
  });
}

function getSearchText({ track }: LyricsSummary): string {
  let text = searchTextByTrack.get(track);
  if (text === undefined) {
    text = listWordKeys(`${track.title} ${track.artist}`).join(' ');
    searchTextByTrack.set(track, text);
  }
  return text;
}

/** With more typos than this, a word of this length matches unrelated text. */
function getTypoLimit(word: string): number {
  if (word.length < 4) return 0;
  return word.length < 7 ? 1 : MAX_TYPO_COUNT;
}

function filterBySubstrings(
  summaries: readonly LyricsSummary[],
  substrings: string[],
): LyricsSummary[] {
  return summaries.filter((summary) => {
    const text = getSearchText(summary);
    return substrings.some((substring) => text.includes(substring));
  });
}

function splitEvenly(word: string, partCount: number): string[] {
  const partLength = word.length / partCount;
  return Array.from({ length: partCount }, (_, index) =>
    word.slice(Math.round(index * partLength), Math.round((index + 1) * partLength)),
  );
}

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

function filterByWord(
  summaries: readonly LyricsSummary[],
  word: string,
  typoCount: number,
): LyricsSummary[] {
  if (typoCount === 0) return filterBySubstrings(summaries, [word]);

  // n typos leave one of n + 1 parts intact, so Fuse can skip every text that has none of them.
  const candidates = filterBySubstrings(summaries, splitEvenly(word, typoCount + 1));
  const fuse = new Fuse(candidates.map(getSearchText), {
    threshold: typoCount / word.length,
    ignoreLocation: true,
    shouldSort: false,
  });
  const matches = new Set([
    ...fuse.search(word).map(({ refIndex }) => candidates[refIndex]),
    // Fuse counts two swapped letters as two typos.
    ...filterBySubstrings(summaries, listTranspositions(word)),
  ]);
  return summaries.filter((summary) => matches.has(summary));
}

/**
 * Returns the summaries whose title and artist contain every word of `query`, in their given order.
 * Typos are tolerated only when nothing matches with fewer.
 */
export function searchSummaries(
  summaries: readonly LyricsSummary[],
  query: string,
): readonly LyricsSummary[] {
  // The longest word usually leaves the fewest summaries for the others.
  const words = listWordKeys(query).sort((first, second) => second.length - first.length);
  for (let typoCount = 0; typoCount <= getTypoLimit(words[0] ?? ''); typoCount += 1) {
    const matches = words.reduce(
      (remaining, word) => filterByWord(remaining, word, Math.min(typoCount, getTypoLimit(word))),
      summaries,
    );
    if (matches.length > 0) return matches;
  }
  return [];
}
