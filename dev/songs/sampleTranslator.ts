import type { FakeDevice } from '../fakeDevice';
import {
  createSimulatedTranslator,
  prefixLine,
  type SimulatedTranslator,
} from '../simulatedTranslator';
import type { Song } from './song';
import { songs } from './songs';

const SONGS = Object.values<Song>(songs);

function translateLine(line: string, target: string): string {
  const preparedLine = SONGS.filter((song) => song.translationLanguage === target)
    .flatMap((song) => song.lines)
    .find(({ text }) => text === line);
  return preparedLine?.translation ?? prefixLine(line, target);
}

function identifyLanguage(text: string): string {
  const song = SONGS.find(({ lines }) =>
    lines.some((line) => line.text !== '' && text.includes(line.text)),
  );
  return song?.language ?? 'en';
}

/** Uses the sample songs' prepared translations, and prefixes any other line with the target. */
export function createSampleTranslator(device: FakeDevice): SimulatedTranslator {
  return createSimulatedTranslator(device, { translateLine, identifyLanguage });
}
