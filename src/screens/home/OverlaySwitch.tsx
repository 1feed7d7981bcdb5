import Lock from 'lucide-react-native/icons/lock';
import PictureInPicture from 'lucide-react-native/icons/picture-in-picture-2';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { hasAllPermissions } from '@/stores/hasAllPermissions';
import type { OverlayStoreState } from '@/stores/overlayStore';

const STATE_DETAILS: Record<OverlayStoreState['state'], string> = {
  hidden: 'Show over other apps',
  expanded: 'Showing over other apps',
  minimized: 'Minimized to one line',
  locked: 'Showing over other apps',
};

export function OverlaySwitch(): ReactElement {
  const { overlay } = useApp().controllers;
  const state = useAppStore('overlay', (overlayState) => overlayState.state);
  const isAllowed = useAppStore('permissions', hasAllPermissions);
  const missingPermissionDetail = useAppStore('permissions', (status) =>
    status.overlay || status.notificationAccess
      ? 'Needs one more permission'
      : 'Needs both permissions',
  );
  const isOn = state !== 'hidden';
  return (
    <RowGroup>
      <SwitchRow
        icon={PictureInPicture}
        iconTone={isOn ? 'accent' : 'neutral'}
        title="Floating lyrics"
        detail={isAllowed ? STATE_DETAILS[state] : missingPermissionDetail}
        isOn={isOn}
        isDisabled={!isAllowed}
        onChange={isOn ? overlay.closeOverlay : overlay.showOverlay}
      />
      {state === 'locked' && (
        <Row
          icon={Lock}
          title="Locked"
          detail="Touches pass through"
          action={
            <Button
              size="compact"
              label="Unlock"
              accessibilityLabel="Unlock floating lyrics"
              onPress={overlay.expandOverlay}
            />
          }
        />
      )}
    </RowGroup>
  );
}
