export interface TextFile {
  name: string;
  /** Decoded by byte order mark, else as UTF-8. An undecodable byte becomes U+FFFD. */
  text: string;
}

export interface FilePicker {
  /**
   * Opens the system picker; requires an Activity. Returns null when the user cancels.
   * Rejects with `file-too-large`, `file-unreadable` or `activity-not-found`.
   */
  pickTextFile: (maxSizeBytes: number) => Promise<TextFile | null>;
}
