export function formatSign(value: number): string {
  if (value === 0) return '';
  return value > 0 ? '+' : '−';
}

/** Formats 1000 as "+1.0 s". */
export function formatTrackOffset(offsetMs: number): string {
  return `${formatSign(offsetMs)}${(Math.abs(offsetMs) / 1000).toFixed(1)} s`;
}
