/** Languages are ML Kit tags. A failure rejects with `translation-failed`. */
export interface Translator {
  /** Downloads the model if it is absent. Reports no progress and can stay pending indefinitely. */
  ensureModel: (language: string, conditions: { isWifiRequired: boolean }) => Promise<void>;
  /** Requires both models. Returns one string for each element of `lines`. */
  translate: (lines: string[], source: string, target: string) => Promise<string[]>;
  /** Returns a BCP 47 tag, or `und` when the language is undetermined. */
  identifyLanguage: (text: string) => Promise<string>;
  listDownloadedModels: () => Promise<string[]>;
}
