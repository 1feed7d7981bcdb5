import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AdaptiveColumns } from '@/components/ui/AdaptiveColumns';
import { AppText } from '@/components/ui/AppText';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { PERMISSION_NAMES } from '@/screens/onboarding/permissionDescriptions';
import { spacing } from '@/theme/tokens';
import { NowPlayingCard } from './NowPlayingCard';
import { OverlaySwitch } from './OverlaySwitch';
import { PermissionBanner } from './PermissionBanner';
import { Shortcuts } from './Shortcuts';

export function HomeScreen(): ReactElement {
  return (
    <Screen>
      <AdaptiveColumns
        header={
          <View style={styles.header}>
            <Logo size={34} />
            <AppText role="heading" variant="display">
              Cueline
            </AppText>
          </View>
        }
        first={
          <>
            {PERMISSION_NAMES.map((name) => (
              <PermissionBanner key={name} name={name} />
            ))}
            <NowPlayingCard />
          </>
        }
        second={
          <>
            <OverlaySwitch />
            <Shortcuts />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.s, paddingVertical: 6 },
});
