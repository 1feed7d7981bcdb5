import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RollerPreview } from '@/components/lyrics/RollerPreview';
import { AdaptiveColumns } from '@/components/ui/AdaptiveColumns';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RadialBackdrop } from '@/components/ui/RadialBackdrop';
import { Screen } from '@/components/ui/Screen';
import { useApp } from '@/hooks/useApp';
import type { ScreenProps } from '@/navigation/screenProps';
import { hasAllPermissions } from '@/stores/hasAllPermissions';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { PermissionCard } from './PermissionCard';
import { PERMISSION_NAMES } from './permissionDescriptions';

const PREVIEW_TEXTS = [
  'Play a song',
  'in any app you like',
  'and sing every line',
  'right on time',
  'in your language',
];

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactElement {
  const { stores } = useApp();
  const { colors } = useTheme();
  const [wasGrantedOnArrival] = useState(() => hasAllPermissions(stores.permissions.getState()));

  const leaveScreen = useCallback(() => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('Home');
  }, [navigation]);

  useEffect(
    () =>
      stores.permissions.subscribe((status, previousStatus) => {
        if (hasAllPermissions(status) && !hasAllPermissions(previousStatus)) leaveScreen();
      }),
    [leaveScreen, stores],
  );

  return (
    <Screen title={wasGrantedOnArrival ? 'Permissions' : undefined}>
      <AdaptiveColumns
        first={
          <>
            <View aria-hidden style={styles.preview}>
              <RadialBackdrop variant="center" />
              <View style={StyleSheet.absoluteFill}>
                <RollerPreview texts={PREVIEW_TEXTS} />
              </View>
            </View>
            <View style={styles.introduction}>
              <AppText role="heading" variant="display">
                Lyrics over any player
              </AppText>
              <AppText color="textSecondary">
                It takes two permissions to follow your music.
              </AppText>
            </View>
          </>
        }
        second={
          <>
            {PERMISSION_NAMES.map((name) => (
              <PermissionCard key={name} name={name} />
            ))}
            <View style={styles.privacyNote}>
              <ShieldCheck size={16} color={colors.textSecondary} />
              <AppText variant="detail" color="textSecondary" style={styles.privacyText}>
                No account. No tracking.
              </AppText>
            </View>
            {!wasGrantedOnArrival && (
              <View style={styles.skipAction}>
                <Button variant="text" label="Not now" onPress={leaveScreen} />
              </View>
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, minHeight: 190, marginHorizontal: -spacing.l },
  introduction: { gap: 6, marginBottom: spacing.xs },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: spacing.xs,
  },
  privacyText: { flexShrink: 1 },
  skipAction: { marginTop: -spacing.xs, marginBottom: -spacing.s },
});
