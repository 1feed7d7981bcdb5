import type { LyricsResult } from '@/core/model';
import { createLines, createSongResult, type Song } from './song';
import { songs } from './songs';

const otherRecordings: Song[] = [
  {
    ...songs.english,
    id: 'paper-lanterns-live',
    title: 'Paper Lanterns (Live)',
    durationMs: 242_000,
    lines: songs.english.lines.map((line) => ({ ...line, timeMs: line.timeMs + 21_000 })),
  },
  {
    ...songs.english,
    id: 'paper-lanterns-juniper-relay',
    artist: 'Juniper Relay',
    durationMs: 189_000,
    format: 'plain',
    lines: createLines(
      0,
      4000,
      `
      Strike a match and shield the flame
      Mind the wind, the night is quick
      Up above the orchard wall
      Nothing there is ours at all
    `,
    ),
  },
];

/** The records of the sample lyrics source. */
export const sampleResults: LyricsResult[] = [...Object.values<Song>(songs), ...otherRecordings]
  .filter(({ lines }) => lines.length > 0)
  .map(createSongResult);

/** Returns `count` candidates that a search for the English song finds. */
export function generateCandidates(count: number): LyricsResult[] {
  return Array.from({ length: count }, (_, index) =>
    createSongResult({
      ...songs.english,
      id: `candidate-${index}`,
      title: `Paper Lanterns (Take ${index + 1})`,
      durationMs: songs.english.durationMs + (index + 4) * 1000,
      format: index % 4 === 3 ? 'plain' : 'synced',
    }),
  );
}
