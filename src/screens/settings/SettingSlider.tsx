import type { ReactElement } from 'react';
import { SliderRow } from '@/components/ui/SliderRow';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';

interface SettingSliderProps {
  name: 'fontSize' | 'transparency' | 'globalOffsetMs';
  title: string;
  range: { min: number; max: number };
  step: number;
  formatValue: (value: number) => string;
  resetValue?: number;
}

/** Applies each step of a drag at once, and writes the setting on release. */
export function SettingSlider({
  name,
  formatValue,
  ...rowProps
}: SettingSliderProps): ReactElement {
  const { previewSettings, saveSettings } = useApp().controllers.settings;
  const value = useAppStore('settings', (settings) => settings[name]);
  return (
    <SliderRow
      {...rowProps}
      value={value}
      valueText={formatValue(value)}
      onPreview={(newValue) => {
        previewSettings({ [name]: newValue });
      }}
      onCommit={(newValue) => {
        saveSettings({ [name]: newValue });
      }}
    />
  );
}
