import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '@/components/ui/AppText';
import { opacities } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const ACTION_WIDTH = 88;

/** Identifies a row. The methods themselves are replaced on each render. */
export type SwipeableRef = RefObject<SwipeableMethods | null>;

interface SwipeToDeleteProps {
  /** The screen reader label of the revealed button. */
  label: string;
  onDelete: () => void;
  /** Receives this row's ref, so that the list can close it later. */
  onSwipeStart: (row: SwipeableRef) => void;
  /** The row is open from the release of a swipe until it has closed completely. */
  onOpenChange: (isOpen: boolean) => void;
  /** Must be opaque. */
  children: ReactNode;
}

export function SwipeToDelete({
  label,
  onDelete,
  onSwipeStart,
  onOpenChange,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // A covered button is not mounted, so that a screen reader does not reach it.
  const [isRevealed, setIsRevealed] = useState(false);

  function renderAction(): ReactElement {
    return (
      <View style={styles.action}>
        {isRevealed && (
          <Pressable
            role="button"
            aria-label={label}
            onPress={onDelete}
            style={({ pressed }) => [
              styles.button,
              { backgroundColor: colors.errorContainer },
              pressed && styles.pressed,
            ]}
          >
            <Trash2 size={20} color={colors.error} />
            <AppText variant="captionStrong" color="error" maxFontSizeMultiplier={1.5}>
              Delete
            </AppText>
          </Pressable>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => {
        setIsRevealed(true);
        onSwipeStart(swipeableRef);
      }}
      onSwipeableWillOpen={() => {
        onOpenChange(true);
      }}
      onSwipeableClose={() => {
        setIsRevealed(false);
        onOpenChange(false);
      }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  pressed: { opacity: opacities.pressed },
});
