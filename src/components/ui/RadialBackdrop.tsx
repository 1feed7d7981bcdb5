import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';

/** An ellipse that fades out from its centre. Lengths are percentages of the parent's size. */
interface GradientEllipse {
  color: string;
  opacity: { dark: number; light: number };
  ellipse: { cx: number; cy: number; rx: number; ry: number };
}

const GRADIENTS_BY_VARIANT = {
  /** Amber, behind centred lyrics. */
  center: [
    {
      color: '#FFB547',
      opacity: { dark: 0.24, light: 0.34 },
      ellipse: { cx: 50, cy: 50, rx: 50, ry: 50 },
    },
  ],
  /** Amber, from the top edge of a card. */
  top: [
    {
      color: '#FFB547',
      opacity: { dark: 0.16, light: 0.26 },
      ellipse: { cx: 50, cy: 0, rx: 80, ry: 75 },
    },
  ],
  /** Orange and violet, from the top corners of a card. */
  corners: [
    {
      color: '#F2662F',
      opacity: { dark: 0.44, light: 0.26 },
      ellipse: { cx: 5, cy: 0, rx: 95, ry: 85 },
    },
    {
      color: '#8E2BA6',
      opacity: { dark: 0.46, light: 0.16 },
      ellipse: { cx: 100, cy: 35, rx: 80, ry: 85 },
    },
  ],
} satisfies Record<string, GradientEllipse[]>;

/** A soft backdrop that fills its parent. */
export function RadialBackdrop({
  variant,
}: {
  variant: keyof typeof GRADIENTS_BY_VARIANT;
}): ReactElement {
  const { isDark } = useTheme();
  const idPrefix = useId();
  const gradients = GRADIENTS_BY_VARIANT[variant].map((gradient, index) => ({
    ...gradient,
    id: `${idPrefix}${index}`,
    peakOpacity: isDark ? gradient.opacity.dark : gradient.opacity.light,
  }));
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {gradients.map(({ id, color, peakOpacity }) => (
            <RadialGradient key={id} id={id}>
              <Stop offset={0} stopColor={color} stopOpacity={peakOpacity} />
              <Stop offset={0.45} stopColor={color} stopOpacity={peakOpacity * 0.55} />
              <Stop offset={0.8} stopColor={color} stopOpacity={peakOpacity * 0.12} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {gradients.map(({ id, ellipse }) => (
          <Ellipse key={id} {...ellipse} fill={`url(#${id})`} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ backdrop: { pointerEvents: 'none' } });
