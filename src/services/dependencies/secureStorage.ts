/** Values are encrypted with a Keystore key. A failure rejects with `secure-storage-failed`. */
export interface SecureStorage {
  /** Returns null when the value is absent or cannot be decrypted. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
