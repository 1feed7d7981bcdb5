import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { PERMISSION_DESCRIPTIONS } from '@/screens/onboarding/permissionDescriptions';
import { RestrictedSettingsHelp } from '@/screens/onboarding/RestrictedSettingsHelp';
import { usePermissionRequest } from '@/screens/onboarding/usePermissionRequest';
import type { PermissionName } from '@/services/dependencies/permissions';
import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

/** Renders nothing while the permission is granted. */
export function PermissionBanner({ name }: { name: PermissionName }): ReactElement | null {
  const { colors } = useTheme();
  const { isGranted, hasFailed, openSettingsPage } = usePermissionRequest(name);
  if (isGranted) return null;

  const { title, purpose } = PERMISSION_DESCRIPTIONS[name];
  return (
    <View style={[styles.banner, { backgroundColor: colors.accentContainer }]}>
      <View style={styles.request}>
        <TriangleAlert size={18} color={colors.accentText} />
        <AppText variant="detail" style={styles.text}>
          Allow{' '}
          <AppText variant="detail" style={styles.permissionTitle}>
            {title}
          </AppText>{' '}
          {purpose}
        </AppText>
        <Button
          size="compact"
          label="Grant"
          accessibilityLabel={`Grant ${title}`}
          onPress={openSettingsPage}
        />
      </View>
      {hasFailed && <RestrictedSettingsHelp />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.s, paddingVertical: 6, borderRadius: radii.card },
  request: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    paddingStart: spacing.xxs,
  },
  text: { flex: 1, paddingVertical: spacing.xxs },
  permissionTitle: { fontWeight: '700' },
});
