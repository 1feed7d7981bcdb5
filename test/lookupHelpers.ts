import { selectEntry } from '@/stores/lyricsStore';
import { selectTrack } from '@/stores/playbackStore';
import { buildResult } from './builders';

export const countRequests = ({ fakes }) => fakes.lyricsProvider.requests.length;
export const getEntry = ({ app }) => selectEntry(app.stores.lyrics.getState());
export const CHOSEN_RESULT = buildResult({ id: 'chosen', plainText: 'Chosen lyrics' });

export async function chooseResult({ app }) {
  const track = selectTrack(app.stores.playback.getState());
  await app.controllers.manualMatch.chooseResult(track, CHOSEN_RESULT);
}
