import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { StepList } from '@/components/ui/StepList';
import { useApp } from '@/hooks/useApp';
import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

// Android shows the menu item of the second step only after the first step.
const STEPS = [
  'Tap Grant, tap the greyed-out switch, then close the “Restricted setting” message.',
  'In App info, open the three-dot menu and choose “Allow restricted settings”.',
  'Come back here and tap Grant again.',
];

export function RestrictedSettingsHelp(): ReactElement {
  const { colors } = useTheme();
  const { permissions } = useApp().controllers;
  return (
    <View style={[styles.help, { backgroundColor: colors.background }]}>
      <View accessible aria-live="polite">
        <AppText variant="bodyStrong">Was the switch greyed out?</AppText>
        <AppText variant="detail" color="textSecondary">
          Android blocks it for apps installed from a file.
        </AppText>
      </View>
      <StepList steps={STEPS} />
      <Button
        variant="secondary"
        size="compact"
        label="Open App info"
        onPress={() => {
          permissions.openSettingsPage('appInfo');
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  help: {
    gap: spacing.xs,
    marginVertical: 6,
    padding: 14,
    paddingBottom: spacing.xs,
    borderRadius: radii.input,
  },
});
