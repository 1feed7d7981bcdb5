import type { ReactElement } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { OFFSET_RANGE_MS } from '@/core/settings';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { SettingSlider } from './SettingSlider';

function formatGlobalOffset(offsetMs: number): string {
  if (offsetMs === 0) return '0 ms';
  return offsetMs > 0 ? `+${offsetMs} ms · earlier` : `−${-offsetMs} ms · later`;
}

export function PlaybackSection(): ReactElement {
  const { saveSettings } = useApp().controllers.settings;
  const autoShow = useAppStore('settings', (settings) => settings.autoShow);
  return (
    <>
      <SectionHeading title="Playback" />
      <RowGroup>
        <SettingSlider
          name="globalOffsetMs"
          title="Global offset"
          range={OFFSET_RANGE_MS}
          step={100}
          formatValue={formatGlobalOffset}
          resetValue={0}
        />
        <SwitchRow
          title="Show when music starts"
          detail="Hides after 10 minutes of pause"
          isOn={autoShow}
          onChange={(isOn) => {
            saveSettings({ autoShow: isOn });
          }}
        />
      </RowGroup>
    </>
  );
}
