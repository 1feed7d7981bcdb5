import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { PERMISSION_DESCRIPTIONS } from '@/screens/onboarding/permissionDescriptions';
import { RestrictedSettingsHelp } from '@/screens/onboarding/RestrictedSettingsHelp';
import { usePermissionRequest } from '@/screens/onboarding/usePermissionRequest';
import type { PermissionName } from '@/services/dependencies/permissions';
import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

/** With less space at the default font scale, the button moves below the message. */
const MESSAGE_MIN_WIDTH = 150;

/** Renders nothing while the permission is granted. */
export function PermissionBanner({ name }: { name: PermissionName }): ReactElement | null {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { isGranted, hasFailed, openSettingsPage } = usePermissionRequest(name);
  if (isGranted) return null;

  const { title, purpose } = PERMISSION_DESCRIPTIONS[name];
  return (
    <View style={[styles.banner, { backgroundColor: colors.accentContainer }]}>
      <View style={styles.request}>
        <View style={[styles.message, { flexBasis: MESSAGE_MIN_WIDTH * fontScale }]}>
          <TriangleAlert size={18} color={colors.accentText} />
          <AppText variant="detail" style={styles.text}>
            Allow{' '}
            <AppText variant="detail" style={styles.permissionTitle}>
              {title}
            </AppText>{' '}
            {purpose}
          </AppText>
        </View>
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
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.s,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    paddingStart: spacing.xxs,
  },
  text: { flex: 1, paddingVertical: spacing.xxs },
  permissionTitle: { fontWeight: '700' },
});
