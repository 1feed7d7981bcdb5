import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Linking, Pressable, StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useApp } from '@/hooks/useApp';
import { opacities, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const GOOGLE_TRANSLATE_URL = 'https://translate.google.com';

/** The statement and the link that ML Kit's terms require. */
export function GoogleAttribution(): ReactElement {
  const { toast } = useApp().controllers;
  const { colors } = useTheme();

  function openLink(): void {
    Linking.openURL(GOOGLE_TRANSLATE_URL).catch(() => {
      toast.showToast('No app on this phone can open translate.google.com.');
    });
  }

  return (
    <Pressable
      role="link"
      onPress={openLink}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <AppText variant="detail" color="textSecondary" style={styles.text}>
        Automatic translation by{' '}
        <AppText variant="detailStrong" color="accentText">
          Google Translate
        </AppText>
      </AppText>
      <ExternalLink size={14} color={colors.accentText} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    minHeight: sizes.touchTarget,
    // The touch target extends into the gaps of ScreenScrollView.
    marginVertical: -spacing.s,
    paddingHorizontal: spacing.xxs,
  },
  text: { flexShrink: 1 },
  pressed: { opacity: opacities.pressed },
});
