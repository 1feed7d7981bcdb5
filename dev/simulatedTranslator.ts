import { CodedError } from '@/services/CodedError';
import type { Translator } from '@/services/dependencies/translator';
import type { FakeDevice } from './fakeDevice';
import { createResponseGate, type ResponseGate } from './responseGate';

interface TranslationEngine {
  translateLine: (line: string, target: string) => string;
  identifyLanguage: (text: string) => string;
}

export interface SimulatedTranslator extends Translator {
  /** English is built in, as in ML Kit. */
  downloadedModels: Set<string>;
  /** The calls of `ensureModel` for a model that was absent. */
  downloads: { language: string; isWifiRequired: boolean }[];
  translations: { lines: string[]; source: string; target: string }[];
  /** Overrides the result of `identifyLanguage`. */
  identifiedLanguage: string | null;
  isDownloadFailing: boolean;
  isTranslationFailing: boolean;
  downloadGate: ResponseGate;
  translationGate: ResponseGate;
}

export function prefixLine(line: string, target: string): string {
  return `[${target}] ${line}`;
}

/** ML Kit's model handling around `engine`. A download stays pending without a usable network. */
export function createSimulatedTranslator(
  device: FakeDevice,
  engine: TranslationEngine,
): SimulatedTranslator {
  function waitForNetwork(isWifiRequired: boolean): Promise<void> {
    return new Promise((resolve) => {
      function resolveIfUsable(): void {
        const { network } = device.store.getState();
        if (network === 'none' || (isWifiRequired && network !== 'wifi')) return;
        unsubscribe();
        resolve();
      }
      const unsubscribe = device.store.subscribe(resolveIfUsable);
      resolveIfUsable();
    });
  }

  const translator: SimulatedTranslator = {
    downloadedModels: new Set(['en']),
    downloads: [],
    translations: [],
    identifiedLanguage: null,
    isDownloadFailing: false,
    isTranslationFailing: false,
    downloadGate: createResponseGate(),
    translationGate: createResponseGate(),
    async ensureModel(language, { isWifiRequired }) {
      if (translator.downloadedModels.has(language)) return;
      translator.downloads.push({ language, isWifiRequired });
      await translator.downloadGate.waitUntilOpen();
      await waitForNetwork(isWifiRequired);
      if (translator.isDownloadFailing) {
        throw new CodedError('translation-failed', `The download of ${language} failed.`);
      }
      translator.downloadedModels.add(language);
    },
    async translate(lines, source, target) {
      translator.translations.push({ lines, source, target });
      await translator.translationGate.waitUntilOpen();
      const hasModels = [source, target].every((tag) => translator.downloadedModels.has(tag));
      if (!hasModels || translator.isTranslationFailing) {
        throw new CodedError('translation-failed', `Cannot translate ${source} to ${target}.`);
      }
      return lines.map((line) => engine.translateLine(line, target));
    },
    identifyLanguage: (text) =>
      Promise.resolve(translator.identifiedLanguage ?? engine.identifyLanguage(text)),
    listDownloadedModels: () => Promise.resolve([...translator.downloadedModels]),
  };
  return translator;
}
