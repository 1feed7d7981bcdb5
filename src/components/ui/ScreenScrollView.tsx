import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { sizes, spacing } from '@/theme/tokens';
import { useScreenContentStyle } from './useScreenContentStyle';

interface ScreenScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Replaces the default limit of the content's width, in dp. */
  maxWidth?: number;
  children: ReactNode;
}

/** The scrolling body of a `Screen`, with an even gap between its children. */
export function ScreenScrollView({
  ref,
  maxWidth = sizes.contentMaxWidth,
  children,
}: ScreenScrollViewProps): ReactElement {
  const contentStyle = useScreenContentStyle();
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.content, { maxWidth }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.s } });
