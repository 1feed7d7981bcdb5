import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { App } from '@/App';
import { AppContext } from '@/hooks/useApp';
import { OverlayRoot } from '@/overlay/OverlayRoot';
import { useTheme } from '@/theme/useTheme';
import type { Fakes } from '../createFakes';
import { DemoPlayer } from './DemoPlayer';
import { FloatingWindow } from './FloatingWindow';
import { setForeground, useForeground } from './phoneState';
import type { Preview } from './scenario';
import { SystemSettingsPage } from './SystemSettingsPage';

const NETWORK_ICONS = { wifi: Wifi, other: Signal, none: Plane };

const ActivityRoot = memo(App);

function SystemBars({ fakes }: { fakes: Fakes }): ReactElement {
  const foreground = useForeground(fakes);
  const isSettingsPageOpen = useStore(fakes.permissions.store, ({ openPage }) => openPage !== null);
  const NetworkIcon = NETWORK_ICONS[useStore(fakes.device.store, ({ network }) => network)];
  const { isDark } = useTheme();
  const isOverLightContent =
    !isSettingsPageOpen && (foreground === 'white' || (foreground === 'app' && !isDark));

  return (
    <div className="system-bars" style={{ color: isOverLightContent ? '#1c1813' : '#f7f3ec' }}>
      <div className="status-bar" aria-hidden>
        <span>9:41</span>
        <NetworkIcon size={16} color="currentColor" />
        <BatteryFull size={18} color="currentColor" />
      </div>
      <button
        className="gesture-bar"
        aria-label="Switch apps"
        title="Switch apps"
        onClick={() => {
          setForeground(fakes, foreground === 'app' ? 'player' : 'app');
        }}
      />
    </div>
  );
}

function OtherApp({ fakes }: { fakes: Fakes }): ReactElement | null {
  const foreground = useForeground(fakes);
  const openPage = useStore(fakes.permissions.store, (state) => state.openPage);
  if (foreground === 'app') return null;
  if (openPage) return <SystemSettingsPage page={openPage} permissions={fakes.permissions} />;
  if (foreground === 'player') return <DemoPlayer mediaSessions={fakes.mediaSessions} />;
  return <div className="layer" style={{ background: foreground }} />;
}

export function Phone({ app, fakes }: Preview): ReactElement {
  const isActivityVisible = useForeground(fakes) === 'app';
  return (
    <div className="phone">
      <div
        className="layer"
        data-testid="activity"
        inert={!isActivityVisible}
        style={{ visibility: isActivityVisible ? 'visible' : 'hidden' }}
      >
        <ActivityRoot app={app} />
      </div>
      <OtherApp fakes={fakes} />
      <FloatingWindow overlayWindow={fakes.overlayWindow}>
        <OverlayRoot app={app} />
      </FloatingWindow>
      <AppContext value={app}>
        <SystemBars fakes={fakes} />
      </AppContext>
    </div>
  );
}
