import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/tokens';
import { AppText } from './AppText';

/** Its margins assume the gap of `ScreenScrollView` above and below it. */
export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="detailStrong" color="textSecondary" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs, marginBottom: -spacing.xxs, marginHorizontal: spacing.xxs },
});
