import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface ConfirmationSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  /** The label of the destructive action. */
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmationSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmationSheetProps): ReactElement {
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onCancel}>
      <AppText color="textSecondary">{message}</AppText>
      <View style={styles.actions}>
        <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
        <Button variant="secondary" label="Cancel" onPress={onCancel} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.xs, marginTop: spacing.m } });
