import type { Translator } from '@/services/dependencies/translator';
import type { Spec } from './specs/NativeTranslator';

/** ML Kit includes this model and cannot download it. */
const BUILT_IN_LANGUAGE = 'en';

export function createTranslatorAdapter(nativeModule: Spec): Translator {
  async function listDownloadedModels(): Promise<string[]> {
    return [...new Set([BUILT_IN_LANGUAGE, ...(await nativeModule.listDownloadedModels())])];
  }

  return {
    // A download request can wait for a network even when the model is present.
    ensureModel: async (language, { isWifiRequired }) => {
      if ((await listDownloadedModels()).includes(language)) return;
      await nativeModule.downloadModel(language, isWifiRequired);
    },
    translate: (lines, source, target) => nativeModule.translate(lines, source, target),
    identifyLanguage: (text) => nativeModule.identifyLanguage(text),
    listDownloadedModels,
  };
}
