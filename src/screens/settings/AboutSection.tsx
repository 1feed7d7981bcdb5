import { useNavigation } from '@react-navigation/native';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Layers from 'lucide-react-native/icons/layers';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Logo } from '@/components/ui/Logo';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import type { PermissionStatus } from '@/services/dependencies/permissions';
import { hasAllPermissions } from '@/stores/hasAllPermissions';
import { spacing } from '@/theme/tokens';
import { BatteryHelpSheet } from './BatteryHelpSheet';

function selectPermissionsDetail(status: PermissionStatus): string {
  if (hasAllPermissions(status)) return 'Both granted';
  return status.overlay || status.notificationAccess ? 'One is missing' : 'Both are missing';
}

export function AboutSection(): ReactElement {
  const { config } = useApp();
  const navigation = useNavigation();
  const permissionsDetail = useAppStore('permissions', selectPermissionsDetail);
  const [isBatteryHelpVisible, setIsBatteryHelpVisible] = useState(false);
  return (
    <>
      <SectionHeading title="About" />
      <RowGroup>
        <Row
          icon={ShieldCheck}
          title="Privacy"
          detail="What stays on your phone"
          onPress={() => {
            navigation.navigate('Privacy');
          }}
        />
        <Row
          icon={Layers}
          title="Permissions"
          detail={permissionsDetail}
          onPress={() => {
            navigation.navigate('Onboarding');
          }}
        />
        <Row
          icon={BatteryWarning}
          title="Lyrics keep closing?"
          detail="Let Cueline run in the background"
          onPress={() => {
            setIsBatteryHelpVisible(true);
          }}
        />
      </RowGroup>
      <View style={styles.version}>
        <Logo size={40} />
        <AppText variant="detail" color="textSecondary">
          Cueline {config.version}
        </AppText>
      </View>
      <BatteryHelpSheet
        isVisible={isBatteryHelpVisible}
        onClose={() => {
          setIsBatteryHelpVisible(false);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: spacing.xs, marginTop: spacing.l },
});
