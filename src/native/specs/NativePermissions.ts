import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

interface Status {
  overlay: boolean;
  notificationAccess: boolean;
}

export interface Spec extends TurboModule {
  readonly onStatusChange: CodegenTypes.EventEmitter<Status>;
  startEventForwarding(): void;
  readStatus(): Promise<Status>;
  openSettingsPage(page: 'overlay' | 'notificationAccess' | 'appInfo'): Promise<void>;
  requestNotificationPermission(): Promise<void>;
  showRevocationNotification(): void;
  cancelRevocationNotification(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('CuelinePermissions');
