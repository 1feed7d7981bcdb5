import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import type { Language } from '@/core/languages';
import type { ModelStatus } from '@/stores/translationStore';
import { useTheme } from '@/theme/useTheme';
import { MODEL_STATUS_LABELS } from './modelStatusLabels';

/** Keeps a right-to-left name aligned with the English name above it. */
const LEFT_TO_RIGHT_MARK = '\u200E';

interface LanguageRowProps {
  language: Language;
  modelStatus?: ModelStatus;
  isSelected: boolean;
  onPress: () => void;
}

export function LanguageRow({
  language: { englishName, nativeName },
  modelStatus = 'not-downloaded',
  isSelected,
  onPress,
}: LanguageRowProps): ReactElement {
  const { colors } = useTheme();
  const details = [
    nativeName !== englishName && nativeName,
    (isSelected || modelStatus !== 'not-downloaded') && MODEL_STATUS_LABELS[modelStatus],
  ].filter(Boolean);

  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      title={englishName}
      detail={details.length > 0 ? LEFT_TO_RIGHT_MARK + details.join(' · ') : undefined}
      trailing={isSelected && <Check size={20} strokeWidth={2.5} color={colors.accentText} />}
      onPress={onPress}
    />
  );
}
