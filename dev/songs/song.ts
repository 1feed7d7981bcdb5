import type { LyricsResult } from '@/core/model';

interface SongLine {
  timeMs: number;
  text: string;
  /** In the song's `translationLanguage`. */
  translation?: string;
}

export interface Song {
  id: string;
  title: string;
  artist: string;
  durationMs: number;
  language: string;
  translationLanguage?: string;
  /** Colours the cover art, in degrees. */
  hue: number;
  format: 'synced' | 'plain';
  lines: SongLine[];
}

/** Times the rows of `text` evenly. A row is `line` or `line | translation`; `-` is an empty line. */
export function createLines(startMs: number, lineDurationMs: number, text: string): SongLine[] {
  const rows = text
    .split('\n')
    .map((row) => row.trim())
    .filter((row) => row !== '');
  return rows.map((row, index) => {
    const [line = '', translation] = row.split(' | ');
    const timeMs = startMs + index * lineDurationMs;
    return { timeMs, text: line === '-' ? '' : line, translation };
  });
}

export function createSongResult(song: Song): LyricsResult {
  const { id, title, artist, durationMs } = song;
  const record = { id, title, artist, durationMs };
  if (song.format === 'plain') {
    return { ...record, synced: false, plainText: song.lines.map(({ text }) => text).join('\n') };
  }
  const lines = song.lines.map(({ timeMs, text }) => ({ timeMs, text }));
  return { ...record, synced: true, lines };
}
