import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/theme/tokens';

interface FileErrorSheetProps {
  message: string;
  onPickFile: () => void;
  onClose: () => void;
}

export function FileErrorSheet({
  message,
  onPickFile,
  onClose,
}: FileErrorSheetProps): ReactElement {
  return (
    <BottomSheet isVisible title="Couldn't use the file" onClose={onClose}>
      <AppText role="alert" color="textSecondary">
        {message}
      </AppText>
      <View style={styles.actions}>
        <Button
          label="Pick another file"
          onPress={() => {
            onClose();
            onPickFile();
          }}
        />
        <Button variant="secondary" label="Cancel" onPress={onClose} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.xs, marginTop: spacing.m } });
