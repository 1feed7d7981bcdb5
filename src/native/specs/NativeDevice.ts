import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

interface State {
  network: 'none' | 'wifi' | 'other';
  isNetworkValidated: boolean;
  isScreenOn: boolean;
  isActivityVisible: boolean;
}

export interface Spec extends TurboModule {
  readonly onStateChange: CodegenTypes.EventEmitter<State>;
  startEventForwarding(): void;
  readState(): Promise<State>;
  openActivity(): Promise<void>;
  setNavigationBarDark(isDark: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('CuelineDevice');
