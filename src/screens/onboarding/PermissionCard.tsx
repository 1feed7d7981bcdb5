import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import type { PermissionName } from '@/services/dependencies/permissions';
import { spacing } from '@/theme/tokens';
import { PERMISSION_DESCRIPTIONS } from './permissionDescriptions';
import { RestrictedSettingsHelp } from './RestrictedSettingsHelp';
import { usePermissionRequest } from './usePermissionRequest';

export function PermissionCard({ name }: { name: PermissionName }): ReactElement {
  const { icon, title, detail } = PERMISSION_DESCRIPTIONS[name];
  const { isGranted, hasFailed, openSettingsPage } = usePermissionRequest(name);
  const actionLabel = isGranted ? 'Manage' : 'Grant';
  return (
    <Card style={styles.card}>
      <View style={styles.columns}>
        <IconTile icon={icon} tone="accent" />
        <View style={styles.body}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {detail}
          </AppText>
          <View style={styles.status}>
            {isGranted ? (
              <Badge label="Granted" tone="success" icon={Check} />
            ) : (
              <Badge label="Not granted" />
            )}
            <Button
              variant={isGranted ? 'secondary' : 'primary'}
              size="compact"
              label={actionLabel}
              accessibilityLabel={`${actionLabel} ${title}`}
              onPress={openSettingsPage}
            />
          </View>
        </View>
      </View>
      {hasFailed && <RestrictedSettingsHelp />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 10 },
  columns: { flexDirection: 'row', gap: spacing.s },
  body: { flex: 1, gap: 2 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    marginTop: 2,
  },
});
