import { findSupportedLanguage } from '@/core/languages';
import { getLyricsTexts } from '@/core/lyricsEntry';
import type { LyricsEntry } from '@/core/model';
import { assembleTranslations, listDistinctSegments } from '@/core/translationSegments';
import type { Translator } from '@/services/dependencies/translator';
import type { LyricsCache } from '@/services/storage/storageTypes';
import type { Stores } from '@/stores/createStores';
import { selectEntry } from '@/stores/lyricsStore';
import { subscribeToValue } from '@/stores/subscribeToValue';
import {
  selectModelStatus,
  type LyricsTranslation,
  type ModelStatus,
} from '@/stores/translationStore';
import type { SettingsController, TranslationController } from './controllerTypes';
import { createModelDownloads } from './modelDownloads';

interface Options {
  stores: Stores;
  translator: Translator;
  cache: LyricsCache;
  settings: SettingsController;
}

/** One translation of `entry`. Only the current job, compared by identity, writes to the store. */
interface TranslationJob {
  entry: LyricsEntry;
  target: string;
  /** The source language while the job waits for its models, else null. */
  pendingSource: string | null;
}

function summarizeModelStatuses(statuses: ModelStatus[]): LyricsTranslation {
  if (statuses.includes('failed')) return { status: 'unavailable' };
  if (statuses.includes('waiting-for-wifi')) return { status: 'waiting-for-wifi' };
  return { status: 'preparing' };
}

export function createTranslationController({
  stores,
  translator,
  cache,
  settings,
}: Options): TranslationController {
  const downloads = createModelDownloads(stores, translator);
  let currentJob: TranslationJob | null = null;

  function publishResult(job: TranslationJob, translation: LyricsTranslation): void {
    if (job === currentJob) stores.translation.setState({ translation });
  }

  async function translateEntry(job: TranslationJob, source: string): Promise<void> {
    const { entry, target } = job;
    const texts = getLyricsTexts(entry);
    const segments = listDistinctSegments(texts);
    const translations = await translator.translate(segments, source, target);
    const lines = assembleTranslations(texts, segments, translations);
    publishResult(job, { status: 'ready', lines });

    const translation = { lyricsId: entry.id, targetLang: target, lines, createdAt: Date.now() };
    // A failed write loses nothing: the models translate the entry again, offline too.
    await cache.writeTranslation(entry, translation, source).catch(() => undefined);
  }

  function followModelStatuses(): void {
    const job = currentJob;
    const source = job?.pendingSource ?? null;
    if (job === null || source === null) return;
    const statuses = [source, job.target].map((language) =>
      selectModelStatus(stores.translation.getState(), language),
    );
    publishResult(job, summarizeModelStatuses(statuses));
    if (statuses.some((status) => status !== 'downloaded')) return;
    job.pendingSource = null;
    translateEntry(job, source).catch(() => {
      publishResult(job, { status: 'unavailable' });
    });
  }

  async function identifySource(entry: LyricsEntry): Promise<string | null> {
    const text = listDistinctSegments(getLyricsTexts(entry)).join('\n');
    return findSupportedLanguage(entry.language ?? (await translator.identifyLanguage(text)));
  }

  async function runJob(job: TranslationJob): Promise<void> {
    const cachedTranslation = await cache.readTranslation(job.entry, job.target).catch(() => null);
    if (job !== currentJob) return;
    if (cachedTranslation !== null) {
      publishResult(job, { status: 'ready', lines: cachedTranslation.lines });
      return;
    }

    publishResult(job, { status: 'preparing' });
    const source = await identifySource(job.entry);
    if (source === null || source === job.target) {
      publishResult(job, { status: source === null ? 'unsupported-language' : 'same-language' });
      return;
    }

    await downloads.loadStatuses();
    if (job !== currentJob) return;
    downloads.setLyricsModels([source, job.target]);
    job.pendingSource = source;
    followModelStatuses();
  }

  function replaceJob(job: TranslationJob | null): void {
    currentJob = job;
    // The status stays inactive during the cache read, so that a hit never flashes "preparing".
    stores.translation.setState({ translation: { status: 'inactive' } });
    downloads.setLyricsModels([]);
    if (job === null) return;
    runJob(job).catch(() => {
      publishResult(job, { status: 'unavailable' });
    });
  }

  function createJob(): TranslationJob | null {
    const { isTranslationEnabled, targetLang } = stores.settings.getState();
    const entry = selectEntry(stores.lyrics.getState());
    const isOverlayHidden = stores.overlay.getState().state === 'hidden';
    if (!isTranslationEnabled || entry === null || isOverlayHidden) return null;
    return { entry, target: targetLang, pendingSource: null };
  }

  function updateJob(): void {
    const job = createJob();
    if (job?.entry.id === currentJob?.entry.id && job?.target === currentJob?.target) return;
    replaceJob(stores.device.getState().isScreenOn ? job : null);
  }

  stores.lyrics.subscribe(updateJob);
  stores.settings.subscribe(updateJob);
  stores.overlay.subscribe(updateJob);
  stores.device.subscribe(updateJob);
  subscribeToValue(
    [stores.translation],
    () => stores.translation.getState().modelStatuses,
    followModelStatuses,
  );

  return {
    toggleTranslation() {
      const { isTranslationEnabled } = stores.settings.getState();
      settings.saveSettings({ isTranslationEnabled: !isTranslationEnabled });
    },
    retryTranslation() {
      replaceJob(createJob());
    },
    loadModelStatuses() {
      void downloads.loadStatuses();
    },
    downloadModel: downloads.requestModel,
  };
}
