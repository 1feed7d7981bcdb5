import { arabicSong } from './arabicSong';
import { japaneseSong } from './japaneseSong';
import { faroles, paperLanterns } from './lanternSongs';
import { createLines, type Song } from './song';
import { interludeSong, longLinesSong, rapidSong } from './timingSongs';

const GLASSHOUSE_CHORUS = `
  It's always June in the glasshouse
  Whatever the weather may do
  I keep a small summer going
  In case it is needed by you
  -
`;

const plainSong: Song = {
  id: 'glasshouse',
  title: 'Glasshouse',
  artist: 'Low Meridian',
  durationMs: 187_000,
  language: 'en',
  hue: 140,
  format: 'plain',
  lines: createLines(
    8000,
    4500,
    `
    Rain on the roof like applause
    Tomatoes asleep on the vine
    I label the seeds in your writing
    It was always neater than mine
    -
    The kettle lives under the bench
    The radio only gets jazz
    The fern that you said wouldn't make it
    Has taken up all that it has
    -
    ${GLASSHOUSE_CHORUS}
    A pane blew away in the winter
    I patched it with part of a sail
    The lemon tree leans to the doorway
    As if it's expecting the mail
    -
    ${GLASSHOUSE_CHORUS}
    So come when the roads are forgiving
    And don't stop to knock, just come through
    The key's where it was, by the lavender
    The lavender's where it was too
    -
    ${GLASSHOUSE_CHORUS}
    A small summer going for you
  `,
  ),
};

export const songs = {
  english: paperLanterns,
  spanish: faroles,
  japanese: japaneseSong,
  arabic: arabicSong,
  longLines: longLinesSong,
  rapid: rapidSong,
  interlude: interludeSong,
  plain: plainSong,
  /** The provider has no record of this song. */
  missing: {
    id: 'basement-tape',
    title: 'Basement Tape No. 4',
    artist: 'The Unlisted Ferns',
    durationMs: 174_000,
    language: 'en',
    hue: 290,
    format: 'synced',
    lines: [],
  },
  longTitle: {
    ...longLinesSong,
    id: 'everything-i-meant-to-say',
    title: 'Everything I Meant to Say on the Last Ferry Home but Told the Seagulls Instead',
    artist: 'The Greater Northern Lighthouse Keepers’ Amateur Recreational Orchestra',
    hue: 320,
  },
} satisfies Record<string, Song>;

/** Repeats the English song's lines, numbered so that each is distinct. Line 0 starts at 0:01. */
export function generateSong(lineCount: number, lineDurationMs = 500): Song {
  const lines = Array.from({ length: lineCount }, (_, index) => ({
    timeMs: 1000 + index * lineDurationMs,
    text: `${index + 1}. ${paperLanterns.lines[index % paperLanterns.lines.length]?.text ?? ''}`,
  }));
  return {
    id: `generated-${lineCount}`,
    title: `${lineCount} Lines`,
    artist: 'Counting Machine',
    durationMs: 5000 + lineCount * lineDurationMs,
    language: 'en',
    hue: 100,
    format: 'synced',
    lines,
  };
}
