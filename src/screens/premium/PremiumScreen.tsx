import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { RollerPreview } from '@/components/lyrics/RollerPreview';
import { Card } from '@/components/ui/Card';
import { RadialBackdrop } from '@/components/ui/RadialBackdrop';
import { Screen } from '@/components/ui/Screen';
import { useScreenContentStyle } from '@/components/ui/useScreenContentStyle';
import { useApp } from '@/hooks/useApp';
import { radii, spacing } from '@/theme/tokens';
import { PurchaseFooter } from './PurchaseFooter';
import { RollerFeatures, RollerHeadline } from './RollerDescription';

const STACKED_LAYOUT_MIN_HEIGHT = 500;

// Each line fits a 320 dp screen without wrapping.
const PREVIEW_TEXTS = [
  'Leave a light on',
  'One song to go',
  'The miles hum along',
  'To a tune we know',
  'Roll the night slow',
  'And sing me home',
];

function PreviewCard(): ReactElement {
  return (
    <Card accessible role="img" aria-label="Preview of the roller" style={styles.preview}>
      <RadialBackdrop variant="corners" />
      <RollerPreview texts={PREVIEW_TEXTS} />
    </Card>
  );
}

/** The footer stays in view while the rest scrolls. */
function StackedLayout(): ReactElement {
  const contentStyle = useScreenContentStyle();
  return (
    <>
      <ScrollView
        fadingEdgeLength={spacing.xl}
        contentContainerStyle={[contentStyle, styles.stackedContent]}
      >
        <PreviewCard />
        <View style={styles.description}>
          <RollerHeadline />
          <RollerFeatures />
        </View>
      </ScrollView>
      <View style={[contentStyle, styles.stackedFooter]}>
        <PurchaseFooter />
      </View>
    </>
  );
}

/** For a phone in landscape, which lacks the height for the feature list. */
function SideBySideLayout(): ReactElement {
  const contentStyle = useScreenContentStyle();
  return (
    <ScrollView contentContainerStyle={[contentStyle, styles.columns]}>
      <View style={styles.column}>
        <PreviewCard />
      </View>
      <View style={styles.column}>
        <RollerHeadline />
        <PurchaseFooter />
      </View>
    </ScrollView>
  );
}

export function PremiumScreen(): ReactElement {
  const { entitlement } = useApp().controllers;
  const { width, height } = useWindowDimensions();
  const isSideBySide = width > height && height < STACKED_LAYOUT_MIN_HEIGHT;

  useEffect(() => {
    entitlement.loadOffer();
  }, [entitlement]);

  return <Screen title="Premium">{isSideBySide ? <SideBySideLayout /> : <StackedLayout />}</Screen>;
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, minHeight: 180, maxHeight: 400, padding: 0, borderRadius: radii.hero },
  description: { gap: spacing.m },
  stackedContent: { gap: spacing.l, paddingBottom: spacing.xs },
  stackedFooter: { flexGrow: 0 },
  columns: { flexDirection: 'row', gap: spacing.l },
  column: { flex: 1, justifyContent: 'space-between', gap: spacing.xs },
});
