import { StyleSheet, type TextInputProps } from 'react-native';
import { applyAlpha } from '@/theme/colors';
import { typography } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const SELECTION_ALPHA = 0.4;

/** The colours and the font that every text input shares. */
export function useTextInputProps(): TextInputProps {
  const { colors } = useTheme();
  return {
    placeholderTextColor: colors.textSecondary,
    cursorColor: colors.accentText,
    selectionHandleColor: colors.accentText,
    selectionColor: applyAlpha(colors.accent, SELECTION_ALPHA),
    // In landscape, Android otherwise covers the screen with its own editor.
    disableFullscreenUI: true,
    style: [styles.input, { color: colors.textPrimary }],
  };
}

const styles = StyleSheet.create({
  input: { padding: 0, fontSize: typography.body.fontSize },
});
