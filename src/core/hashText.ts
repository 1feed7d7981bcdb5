const textEncoder = new TextEncoder();

const UINT32_RANGE = 2 ** 32;
// The FNV prime is 2^40 + 0x1b3.
const FNV_PRIME_LOW = 0x1b3;

/**
 * Returns the 64-bit FNV-1a hash of the UTF-8 bytes of `text`, as 16 hexadecimal digits.
 * The state is two 32-bit halves because BigInt arithmetic allocates on every byte.
 */
export function hashText(text: string): string {
  let high = 0xcbf29ce4;
  let low = 0x84222325;
  for (const byte of textEncoder.encode(text)) {
    low = (low ^ byte) >>> 0;
    const lowProduct = low * FNV_PRIME_LOW;
    const carry = Math.floor(lowProduct / UINT32_RANGE);
    high = (high * FNV_PRIME_LOW + carry + (low << 8)) >>> 0;
    low = lowProduct >>> 0;
  }
  return high.toString(16).padStart(8, '0') + low.toString(16).padStart(8, '0');
}
