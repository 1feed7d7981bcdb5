import { TurboModuleRegistry, type TurboModule } from 'react-native';

interface PickedFile {
  name: string;
  text: string;
}

export interface Spec extends TurboModule {
  pickTextFile(maxSizeBytes: number): Promise<PickedFile | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('CuelineFilePicker');
