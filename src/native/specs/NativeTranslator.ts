import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  downloadModel(language: string, isWifiRequired: boolean): Promise<void>;
  listDownloadedModels(): Promise<string[]>;
  translate(lines: string[], source: string, target: string): Promise<string[]>;
  identifyLanguage(text: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('CuelineTranslator');
