import { useState, type ReactElement, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';
import { radii, spacing, typography } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';
import { useTextInputProps } from './useTextInputProps';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  error?: string | null;
  /** Uses the canvas colour, so that the field stands out from a card around it. */
  isInsideCard?: boolean;
}

export function TextField({
  label,
  error = null,
  isInsideCard = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const sharedProps = useTextInputProps();
  const [isFocused, setIsFocused] = useState(false);
  const activeColor = isFocused ? 'accentText' : null;
  const stateColor = error === null ? activeColor : 'error';
  const boxColors = {
    backgroundColor: isInsideCard ? colors.background : colors.surface,
    borderColor: colors[stateColor ?? 'border'],
  };
  // The input fills the box, label included, so that the whole box is its touch target.
  const paddingTop = spacing.xs + typography.caption.lineHeight * fontScale;

  return (
    <View style={styles.field}>
      <View style={[styles.box, boxColors]}>
        <AppText
          importantForAccessibility="no"
          variant="caption"
          color={stateColor ?? 'textSecondary'}
          style={styles.label}
        >
          {label}
        </AppText>
        <TextInput
          {...sharedProps}
          {...inputProps}
          aria-label={label}
          style={[sharedProps.style, styles.input, { paddingTop }]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
      </View>
      {error !== null && (
        <AppText
          role="alert"
          accessibilityLiveRegion="polite"
          variant="detail"
          color="error"
          style={styles.error}
        >
          {error}
        </AppText>
      )}
    </View>
  );
}

const HORIZONTAL_PADDING = 14;

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: { borderWidth: 1, borderRadius: radii.input },
  label: { position: 'absolute', top: 9, start: HORIZONTAL_PADDING, pointerEvents: 'none' },
  input: { minHeight: 56, paddingHorizontal: HORIZONTAL_PADDING, paddingBottom: 6 },
  error: { marginHorizontal: spacing.xxs },
});
