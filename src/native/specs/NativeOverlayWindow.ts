import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

interface Bounds {
  x: number | null;
  y: number;
  width: number;
  height: number;
}

/** Sizes are in dp. The ids are `nativeID` values. */
interface WindowOptions {
  minWidth: number;
  minHeight: number;
  pillHeight: number;
  dragHandleId: string;
  resizeHandleId: string;
}

interface WindowEvent {
  kind: 'hide-requested' | 'unlock-requested' | 'window-lost' | 'service-refused';
}

export interface Spec extends TurboModule {
  readonly onBoundsChange: CodegenTypes.EventEmitter<Bounds>;
  readonly onWindowEvent: CodegenTypes.EventEmitter<WindowEvent>;
  startEventForwarding(): void;
  showOverlay(bounds: Bounds, options: WindowOptions): Promise<void>;
  hideOverlay(): void;
  setMinimized(isMinimized: boolean): void;
  setDocked(isDocked: boolean): void;
  setLocked(isLocked: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('CuelineOverlayWindow');
