const BYTES_PER_KB = 1024;

/** Formats `sizeBytes` as "12 KB", "1.4 MB" or "50 MB". Only 0 bytes gives "0 KB". */
export function formatSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KB);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  return `${Number((kilobytes / BYTES_PER_KB).toFixed(1))} MB`;
}
