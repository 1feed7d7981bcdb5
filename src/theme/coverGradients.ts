import { hashText } from '@/core/hashText';

type Gradient = [string, string];

const DEFAULT_GRADIENT: Gradient = ['#C2502E', '#6B2160'];

const COVER_GRADIENTS: Gradient[] = [
  DEFAULT_GRADIENT,
  ['#8E36B8', '#6E1F5C'],
  ['#C0356F', '#7A2426'],
  ['#23875A', '#1B5A66'],
  ['#3B55C4', '#45217A'],
  ['#B5651D', '#7A2E1C'],
  ['#1F8590', '#253F82'],
  ['#5F7F23', '#1F5740'],
  ['#2C74BD', '#1B3560'],
  ['#C43D3D', '#5C1B3D'],
];

/** Returns the same two colours for the same `id`. */
export function getCoverGradient(id: string): Gradient {
  const index = parseInt(hashText(id).slice(0, 8), 16) % COVER_GRADIENTS.length;
  return COVER_GRADIENTS[index] ?? DEFAULT_GRADIENT;
}
