import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import type { Language } from '@/core/languages';
import type { ModelStatus } from '@/stores/translationStore';
import { spacing } from '@/theme/tokens';
import type { Tone } from '@/theme/tones';
import { useTheme } from '@/theme/useTheme';
import { MODEL_STATUS_LABELS } from './useModelStatuses';

/** Keeps a right-to-left name aligned with the English name above it. */
const LEFT_TO_RIGHT_MARK = '\u200E';

const BADGE_TONES: Record<Exclude<ModelStatus, 'not-downloaded'>, Tone> = {
  'waiting-for-wifi': 'accent',
  downloading: 'accent',
  downloaded: 'neutral',
  failed: 'error',
};

interface LanguageRowProps {
  language: Language;
  modelStatus?: ModelStatus;
  isSelected: boolean;
  onPress: () => void;
}

export function LanguageRow({
  language,
  modelStatus = 'not-downloaded',
  isSelected,
  onPress,
}: LanguageRowProps): ReactElement {
  const { colors } = useTheme();
  const { englishName, nativeName } = language;
  const statusLabel = MODEL_STATUS_LABELS[modelStatus];
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      aria-label={[...new Set([englishName, nativeName, statusLabel])].join(', ')}
      title={englishName}
      detail={nativeName === englishName ? undefined : LEFT_TO_RIGHT_MARK + nativeName}
      onPress={onPress}
      trailing={
        <View style={styles.trailing}>
          {modelStatus !== 'not-downloaded' && (
            <Badge label={statusLabel} tone={BADGE_TONES[modelStatus]} />
          )}
          <View style={!isSelected && styles.hidden}>
            <Check size={20} strokeWidth={2.5} color={colors.accentText} />
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  hidden: { opacity: 0 },
});
