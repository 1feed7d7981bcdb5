import { isSameRecording } from '@/core/isSameRecording';
import {
  createLyricsEntry,
  getResultContent,
  MAX_LYRICS_LINE_COUNT,
  MAX_LYRICS_SIZE_BYTES,
} from '@/core/lyricsEntry';
import { rankResults } from '@/core/matchResults';
import type { LyricsContent, LyricsOrigin, Track } from '@/core/model';
import { normalizeNames } from '@/core/normalizeTrackMetadata';
import { parseLyricsFile, type LyricsFileProblem } from '@/core/parseLyricsFile';
import { hasErrorCode } from '@/services/CodedError';
import type { FilePicker, TextFile } from '@/services/dependencies/filePicker';
import type { LyricsClient } from '@/services/lyrics/lyricsClientTypes';
import type { Stores } from '@/stores/createStores';
import { selectTrack } from '@/stores/playbackStore';
import { findRequestBlocker } from '@/stores/requestBlocker';
import type { FileImportOutcome, ManualMatchController, ToastController } from './controllerTypes';
import type { WriteEntry } from './entryWriter';

type ImportProblem = LyricsFileProblem | 'unreadable' | 'no-picker';

const IMPORT_MESSAGES: Record<ImportProblem, string> = {
  empty: 'That file is empty. Pick one with lyrics in it.',
  'not-text': 'That file is not text. Pick an .lrc or .txt file.',
  'not-utf-8': 'That file uses an older text encoding. Save it as UTF-8 and pick it again.',
  'too-large': `That file is too large. Lyrics can be up to ${MAX_LYRICS_SIZE_BYTES / 1024} KB.`,
  'too-many-lines': `That file is too long. Lyrics can have up to ${MAX_LYRICS_LINE_COUNT} lines.`,
  unreadable: "Couldn't read that file. Copy it to your phone and pick it again.",
  'no-picker': "Couldn't open the file picker on this phone.",
};

function rejectImport(problem: ImportProblem): FileImportOutcome {
  return { status: 'rejected', message: IMPORT_MESSAGES[problem] };
}

function classifyPickerError(error: unknown): ImportProblem {
  if (hasErrorCode(error, 'file-too-large')) return 'too-large';
  return hasErrorCode(error, 'activity-not-found') ? 'no-picker' : 'unreadable';
}

interface Options {
  stores: Stores;
  lyricsClient: LyricsClient;
  filePicker: FilePicker;
  writeEntry: WriteEntry;
  toast: ToastController;
}

export function createManualMatchController({
  stores,
  lyricsClient,
  filePicker,
  writeEntry,
  toast,
}: Options): ManualMatchController {
  async function saveMatch(
    searchedTrack: Track,
    content: LyricsContent,
    origin: LyricsOrigin,
  ): Promise<void> {
    // A duration that arrives during the search changes the track's id.
    const currentTrack = selectTrack(stores.playback.getState());
    const track =
      currentTrack && isSameRecording(searchedTrack, currentTrack) ? currentTrack : searchedTrack;
    const fields = { trackId: track.id, content, origin, manualMatch: true, now: Date.now() };
    const isStored = await writeEntry(track, createLyricsEntry(fields));
    if (isStored) toast.showToast('Lyrics saved', 'app');
  }

  async function pickFile(): Promise<TextFile | null> {
    stores.navigation.setState({ isFilePickerOpen: true });
    try {
      return await filePicker.pickTextFile(MAX_LYRICS_SIZE_BYTES);
    } finally {
      stores.navigation.setState({ isFilePickerOpen: false });
    }
  }

  return {
    async searchLyrics(title, artist, { title: fullTitle, durationMs }) {
      const blocker = findRequestBlocker(stores);
      if (blocker !== null) return { status: blocker };
      const query = { title: title.trim(), artist: artist.trim(), durationMs };
      const response = await lyricsClient.search(stores.settings.getState().lyricsBaseUrl, query);
      if (response.status === 'not-found') return { status: 'succeeded', results: [] };
      if (response.status !== 'succeeded') return { status: response.status };
      const results = rankResults(response.value, {
        ...normalizeNames(query),
        fullTitle,
        durationMs,
      });
      return { status: 'succeeded', results };
    },

    chooseResult(track, result) {
      const baseUrl = stores.settings.getState().lyricsBaseUrl;
      const origin: LyricsOrigin = { kind: 'provider', baseUrl, resultId: result.id };
      return saveMatch(track, getResultContent(result), origin);
    },

    async importLyricsFile(track) {
      if (stores.navigation.getState().isFilePickerOpen) return { status: 'cancelled' };
      let file: TextFile | null;
      try {
        file = await pickFile();
      } catch (error) {
        return rejectImport(classifyPickerError(error));
      }
      if (file === null) return { status: 'cancelled' };
      const parsedFile = parseLyricsFile(file.text);
      if (parsedFile.status === 'invalid') return rejectImport(parsedFile.problem);
      await saveMatch(track, parsedFile.content, { kind: 'file', fileName: file.name });
      return { status: 'imported' };
    },
  };
}
