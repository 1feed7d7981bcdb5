import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/theme/tokens';
import { useScreenContentStyle } from './useScreenContentStyle';

interface ScreenScrollViewProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** The scrolling body of a `Screen`, with an even gap between its children. */
export function ScreenScrollView({ ref, children }: ScreenScrollViewProps): ReactElement {
  const contentStyle = useScreenContentStyle();
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.s } });
