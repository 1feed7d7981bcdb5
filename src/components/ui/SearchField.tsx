import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { radii, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { IconButton } from './IconButton';
import { useTextInputProps } from './useTextInputProps';

interface SearchFieldProps {
  /** The placeholder and the screen reader label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  const sharedProps = useTextInputProps();
  return (
    <View style={[styles.box, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Search size={18} color={colors.textSecondary} />
      <TextInput
        {...sharedProps}
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[sharedProps.style, styles.input]}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          color="textSecondary"
          onPress={() => {
            onChangeText('');
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.m,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget, paddingHorizontal: spacing.s },
});
