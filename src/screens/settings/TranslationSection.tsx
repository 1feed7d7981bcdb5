import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Languages from 'lucide-react-native/icons/languages';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { LANGUAGES } from '@/core/languages';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { MODEL_STATUS_LABELS } from '@/screens/language/modelStatusLabels';
import { useModelStatuses } from '@/screens/language/useModelStatuses';
import { selectIsOffline } from '@/stores/selectIsOffline';
import type { ModelStatus } from '@/stores/translationStore';
import { useTheme } from '@/theme/useTheme';
import { GoogleAttribution } from './GoogleAttribution';

function formatModelStatus(status: ModelStatus, isOffline: boolean): string {
  return status === 'failed' && isOffline ? "You're offline" : MODEL_STATUS_LABELS[status];
}

function TargetLanguageRow(): ReactElement {
  const { translation } = useApp().controllers;
  const { colors } = useTheme();
  const navigation = useNavigation();
  const targetLang = useAppStore('settings', (state) => state.targetLang);
  const isOffline = useAppStore('device', selectIsOffline);
  const status = useModelStatuses()[targetLang];
  const name = LANGUAGES.find(({ tag }) => tag === targetLang)?.englishName ?? targetLang;
  const hasFailed = status === 'failed';

  return (
    <Row
      icon={Languages}
      title="Translate to"
      detail={status ? `${name} · ${formatModelStatus(status, isOffline)}` : name}
      onPress={() => {
        navigation.navigate('Language');
      }}
      trailing={
        status === 'downloading' ? (
          <ActivityIndicator aria-hidden color={colors.accentText} />
        ) : undefined
      }
      action={
        (status === 'not-downloaded' || hasFailed) && (
          <Button
            label={hasFailed ? 'Retry' : 'Get'}
            accessibilityLabel={hasFailed ? `Retry ${name}` : `Get ${name}`}
            icon={hasFailed ? RotateCw : Download}
            variant="secondary"
            size="compact"
            isDisabled={hasFailed && isOffline}
            onPress={() => {
              translation.downloadModel(targetLang);
            }}
          />
        )
      }
    />
  );
}

export function TranslationSection(): ReactElement {
  const { settings } = useApp().controllers;
  const isWifiRequired = useAppStore('settings', (state) => state.isWifiRequiredForDownload);
  return (
    <>
      <SectionHeading title="Translation" />
      <RowGroup>
        <TargetLanguageRow />
        <SwitchRow
          icon={Wifi}
          title="Download on Wi-Fi only"
          detail="About 30 MB for each language"
          isOn={isWifiRequired}
          onChange={(isOn) => {
            settings.saveSettings({ isWifiRequiredForDownload: isOn });
          }}
        />
      </RowGroup>
      <GoogleAttribution />
    </>
  );
}
