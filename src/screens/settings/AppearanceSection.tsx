import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SegmentedRow, type Segment } from '@/components/ui/SegmentedRow';
import {
  FONT_SIZE_RANGE,
  TRANSPARENCY_RANGE,
  type DisplayMode,
  type ThemeSetting,
} from '@/core/settings';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { SettingSlider } from './SettingSlider';

const THEME_SEGMENTS: Segment<ThemeSetting>[] = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
];

const LIST_SEGMENT: Segment<DisplayMode> = { value: 'list', label: 'List' };
const ROLLER_SEGMENT: Segment<DisplayMode> = { value: 'roller', label: 'Roller' };
const LOCKED_ROLLER_SEGMENT: Segment<DisplayMode> = {
  ...ROLLER_SEGMENT,
  icon: Lock,
  accessibilityLabel: 'Roller, needs Premium',
};

export function AppearanceSection(): ReactElement {
  const { controllers } = useApp();
  const theme = useAppStore('settings', (settings) => settings.theme);
  const mode = useAppStore('settings', (settings) => settings.mode);
  const rollerUnlocked = useAppStore('entitlement', (state) => state.rollerUnlocked);
  return (
    <>
      <SectionHeading title="Appearance" />
      <RowGroup>
        <SettingSlider
          name="fontSize"
          title="Font size"
          range={FONT_SIZE_RANGE}
          step={1}
          formatValue={(fontSize) => `${fontSize} sp`}
        />
        <SettingSlider
          name="transparency"
          title="Transparency"
          range={TRANSPARENCY_RANGE}
          step={5}
          formatValue={(transparency) => `${transparency}%`}
        />
        <SegmentedRow
          title="Theme"
          segments={THEME_SEGMENTS}
          value={theme}
          onChange={(newTheme) => {
            controllers.settings.saveSettings({ theme: newTheme });
          }}
        />
        <SegmentedRow
          title="Default mode"
          segments={[LIST_SEGMENT, rollerUnlocked ? ROLLER_SEGMENT : LOCKED_ROLLER_SEGMENT]}
          value={mode}
          onChange={controllers.entitlement.chooseMode}
        />
      </RowGroup>
    </>
  );
}
