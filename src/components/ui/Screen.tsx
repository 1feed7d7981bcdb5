import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/theme/useTheme';
import { TitleBar } from './TitleBar';

interface ScreenLayoutProps {
  /** Shows the compact bar with Back. */
  title?: string;
  /** The bar's trailing control: a compact text `Button` or an `IconButton`. */
  action?: ReactNode;
  /** A `ScreenScrollView`, or a list with `useScreenContentStyle()`. Either adds the bottom inset. */
  children?: ReactNode;
}

export function Screen({ title, action, children }: ScreenLayoutProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // Android does not resize an edge-to-edge window for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, insetStyle, { backgroundColor: colors.background }]}
    >
      {title !== undefined && <TitleBar title={title} action={action} />}
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
