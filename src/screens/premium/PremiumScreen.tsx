import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { RollerPreview } from '@/components/lyrics/RollerPreview';
import { Bloom } from '@/components/ui/Bloom';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { useScreenContentStyle } from '@/components/ui/useScreenContentStyle';
import { useApp } from '@/hooks/useApp';
import { radii, spacing } from '@/theme/tokens';
import { PurchaseFooter } from './PurchaseFooter';
import { RollerDescription } from './RollerDescription';

const PREVIEW_TEXTS = [
  'Leave the porch light on',
  'I am one song from home',
  'Every mile hums along',
  'To a tune we both know',
  'Roll the evening slow',
  'Let the chorus carry us',
];

export function PremiumScreen(): ReactElement {
  const { entitlement } = useApp().controllers;
  const contentStyle = useScreenContentStyle();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;

  useEffect(() => {
    entitlement.loadOffer();
  }, [entitlement]);

  return (
    <Screen title="Premium">
      <ScrollView
        fadingEdgeLength={spacing.xl}
        contentContainerStyle={[contentStyle, styles.content, isLandscape && styles.row]}
      >
        <Card
          accessible
          role="img"
          aria-label="Preview of the roller"
          style={[styles.preview, isLandscape && styles.column]}
        >
          <Bloom variant="corners" />
          <RollerPreview texts={PREVIEW_TEXTS} />
        </Card>
        <View style={isLandscape && styles.column}>
          <RollerDescription />
        </View>
      </ScrollView>
      <View style={[contentStyle, styles.footer]}>
        <PurchaseFooter isLandscape={isLandscape} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.l, paddingBottom: spacing.xs },
  row: { flexDirection: 'row' },
  column: { flexGrow: 1, flexBasis: 0 },
  preview: { flexGrow: 1, minHeight: 180, maxHeight: 400, padding: 0, borderRadius: radii.hero },
  footer: { flexGrow: 0 },
});
