const textEncoder = new TextEncoder();

/** Returns the UTF-8 size of `text`. */
export function measureSizeBytes(text: string): number {
  return textEncoder.encode(text).length;
}
