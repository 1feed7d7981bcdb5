import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { LinearGradientProps } from '@/services/dependencies/linearGradient';

/** Stands in for react-native-linear-gradient, which has no web build. */
export function CssGradient({
  colors,
  locations,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
  ...viewProps
}: LinearGradientProps): ReactElement {
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  // A CSS gradient spans the whole box, so each stop is projected onto that longer line.
  const lineLength = Math.abs(deltaX) + Math.abs(deltaY);
  const stops = colors.map((color, index) => {
    const location = locations?.[index] ?? index / (colors.length - 1);
    const x = start.x + deltaX * location - 0.5;
    const y = start.y + deltaY * location - 0.5;
    return `${color} ${(0.5 + (x * deltaX + y * deltaY) / lineLength) * 100}%`;
  });
  const backgroundImage = `linear-gradient(${Math.atan2(deltaX, -deltaY)}rad, ${stops.join(', ')})`;
  return <View {...viewProps} style={[style, { backgroundImage } as ViewStyle]} />;
}
