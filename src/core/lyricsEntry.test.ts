import { buildResult } from '@test/builders';
import { getResultContent } from './lyricsEntry';

it("joins a result's lines that share a timestamp", () => {
  const lines = [
    { timeMs: 1000, text: 'Buenos días' },
    { timeMs: 1000, text: 'Good morning' },
    { timeMs: 2000, text: 'Sol' },
  ];
  expect(getResultContent(buildResult({ lines })).lines).toEqual([
    { index: 0, timeMs: 1000, text: 'Buenos días\nGood morning' },
    { index: 1, timeMs: 2000, text: 'Sol' },
  ]);
});
