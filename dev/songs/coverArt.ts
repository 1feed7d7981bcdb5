/** Draws a sun over two hills in colours derived from `hue`, as a data URI. */
export function createCoverArt(hue: number): string {
  const sunX = 90 + ((hue * 13) % 220);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 400 400">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="hsl(${hue} 86% 58%)"/>
      <stop offset="1" stop-color="hsl(${hue + 20} 100% 72%)"/>
    </linearGradient>
    <rect width="400" height="400" fill="url(#sky)"/>
    <circle cx="${sunX}" cy="136" r="58" fill="hsl(${hue + 28} 100% 84%)"/>
    <path d="M130 330Q230 244 400 250V400H130Z" fill="hsl(${hue - 72} 52% 29%)"/>
    <path d="M0 292Q250 254 350 400H0Z" fill="hsl(${hue - 112} 56% 19%)"/>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
