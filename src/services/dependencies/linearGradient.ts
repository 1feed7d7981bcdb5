import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';

/** `start` and `end` are fractions of the view's size. The default direction is top to bottom. */
export interface LinearGradientProps extends ViewProps {
  colors: string[];
  locations?: number[];
  start?: { x: number; y: number };
  end?: { x: number; y: number };
}

export type LinearGradientComponent = ComponentType<LinearGradientProps>;
