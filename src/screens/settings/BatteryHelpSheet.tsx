import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { StepList } from '@/components/ui/StepList';
import { useApp } from '@/hooks/useApp';
import { spacing } from '@/theme/tokens';

const STEPS = [
  'In App info, open Battery.',
  'Choose Unrestricted, or allow background use.',
  'Allow Autostart too, if your phone has it.',
];

interface BatteryHelpSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function BatteryHelpSheet({ isVisible, onClose }: BatteryHelpSheetProps): ReactElement {
  const { permissions } = useApp().controllers;
  return (
    <BottomSheet isVisible={isVisible} title="Keep Cueline running" onClose={onClose}>
      <AppText color="textSecondary" style={styles.introduction}>
        Some phones stop background apps to save battery. The lyrics then vanish, or don't appear
        when music starts.
      </AppText>
      <StepList steps={STEPS} />
      <View style={styles.actions}>
        <Button
          label="Open App info"
          onPress={() => {
            onClose();
            permissions.openSettingsPage('appInfo');
          }}
        />
        <Button variant="secondary" label="Done" onPress={onClose} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.xs },
  actions: { gap: spacing.xs, marginTop: spacing.m },
});
