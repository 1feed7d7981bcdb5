import Blend from 'lucide-react-native/icons/blend';
import Focus from 'lucide-react-native/icons/focus';
import GalleryVertical from 'lucide-react-native/icons/gallery-vertical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { spacing } from '@/theme/tokens';

const FEATURES = [
  { icon: Focus, text: 'The line being sung, large and centred' },
  { icon: GalleryVertical, text: 'Glides from line to line' },
  { icon: Blend, text: 'Fades softly into whatever is behind it' },
];

export function RollerHeadline(): ReactElement {
  return (
    <View style={styles.headline}>
      <AppText role="heading" variant="display">
        The focused roller
      </AppText>
      <AppText color="textSecondary">A teleprompter for your music.</AppText>
    </View>
  );
}

export function RollerFeatures(): ReactElement {
  return (
    <View style={styles.features}>
      {FEATURES.map(({ icon, text }) => (
        <View key={text} style={styles.feature}>
          <IconTile icon={icon} tone="accent" />
          <AppText style={styles.featureText}>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xxs },
  features: { gap: spacing.s },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  featureText: { flex: 1 },
});
