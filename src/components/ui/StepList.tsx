import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { AppText } from './AppText';

/** Numbered instructions. */
export function StepList({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <AppText variant="detailStrong" color="accentText" style={styles.number}>
            {index + 1}
          </AppText>
          <AppText variant="detail" style={styles.text}>
            {step}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  step: { flexDirection: 'row', gap: spacing.s },
  number: { fontWeight: '700', fontVariant: ['tabular-nums'] },
  text: { flex: 1 },
});
