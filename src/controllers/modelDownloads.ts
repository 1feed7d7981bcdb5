import { LANGUAGES } from '@/core/languages';
import type { DeviceState } from '@/services/dependencies/device';
import type { Translator } from '@/services/dependencies/translator';
import type { Stores } from '@/stores/createStores';
import { subscribeToValue } from '@/stores/subscribeToValue';
import { selectModelStatus, type ModelStatus } from '@/stores/translationStore';

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Owns `modelStatuses`. A requested model downloads as soon as the network and settings allow. */
interface ModelDownloads {
  /** Gives every language a status. Never rejects. */
  loadStatuses: () => Promise<void>;
  /** Requests a model until it is downloaded, and retries it if it has failed. */
  requestModel: (language: string) => void;
  /** Replaces the models requested for the current lyrics, and retries those that have failed. */
  setLyricsModels: (languages: string[]) => void;
}

interface DownloadAttempt {
  isWifiRequired: boolean;
  timer: ReturnType<typeof setTimeout>;
}

export function createModelDownloads(stores: Stores, translator: Translator): ModelDownloads {
  const attempts = new Map<string, DownloadAttempt>();
  const userRequestedLanguages = new Set<string>();
  let lyricsLanguages: string[] = [];

  const getNetwork = (): DeviceState['network'] => stores.device.getState().network;
  const getWifiRequirement = (): boolean => stores.settings.getState().isWifiRequiredForDownload;

  function getStatus(language: string): ModelStatus {
    return selectModelStatus(stores.translation.getState(), language);
  }

  function setStatus(language: string, status: ModelStatus): void {
    stores.translation.setState(({ modelStatuses }) => ({
      modelStatuses: { ...modelStatuses, [language]: status },
    }));
  }

  function discardAttempt(language: string): void {
    const attempt = attempts.get(language);
    if (attempt !== undefined) clearTimeout(attempt.timer);
    attempts.delete(language);
  }

  function markDownloaded(language: string): void {
    discardAttempt(language);
    userRequestedLanguages.delete(language);
    setStatus(language, 'downloaded');
  }

  function startAttempt(language: string, isWifiRequired: boolean): void {
    const attempt = { isWifiRequired, timer: setTimeout(failAttempt, DOWNLOAD_TIMEOUT_MS) };
    function failAttempt(): void {
      if (attempts.get(language) !== attempt) return;
      discardAttempt(language);
      setStatus(language, 'failed');
    }
    attempts.set(language, attempt);
    setStatus(language, 'downloading');
    // A discarded attempt cannot be cancelled, so its success still counts.
    translator.ensureModel(language, { isWifiRequired }).then(() => {
      markDownloaded(language);
    }, failAttempt);
  }

  function isNetworkSuitable(isWifiRequired: boolean): boolean {
    return isWifiRequired ? getNetwork() === 'wifi' : getNetwork() !== 'none';
  }

  function updateDownload(language: string): void {
    if (getStatus(language) === 'downloaded') return;
    const attempt = attempts.get(language);
    if (attempt !== undefined && isNetworkSuitable(attempt.isWifiRequired)) return;
    discardAttempt(language);

    const isRequested = userRequestedLanguages.has(language) || lyricsLanguages.includes(language);
    const isWifiRequired = getWifiRequirement();
    if (!isRequested) setStatus(language, 'not-downloaded');
    else if (isNetworkSuitable(isWifiRequired)) startAttempt(language, isWifiRequired);
    else setStatus(language, isWifiRequired ? 'waiting-for-wifi' : 'failed');
  }

  function updateAllDownloads(): void {
    new Set([...userRequestedLanguages, ...lyricsLanguages, ...attempts.keys()]).forEach(
      updateDownload,
    );
  }

  subscribeToValue([stores.device], getNetwork, updateAllDownloads);
  subscribeToValue([stores.settings], getWifiRequirement, updateAllDownloads);

  return {
    async loadStatuses() {
      // After a failed listing the models count as absent; ensureModel succeeds for a present one.
      const downloadedLanguages = await translator.listDownloadedModels().catch(() => []);
      downloadedLanguages.forEach(markDownloaded);
      stores.translation.setState({
        modelStatuses: Object.fromEntries(LANGUAGES.map(({ tag }) => [tag, getStatus(tag)])),
      });
    },
    requestModel(language) {
      userRequestedLanguages.add(language);
      updateDownload(language);
    },
    setLyricsModels(languages) {
      const affectedLanguages = new Set([...lyricsLanguages, ...languages]);
      lyricsLanguages = languages;
      affectedLanguages.forEach(updateDownload);
    },
  };
}
