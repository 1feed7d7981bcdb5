/** The subset of an AsyncStorage 3 database that the app uses. */
export interface KeyValueStorage {
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  /** One transaction. */
  setMany: (entries: Record<string, string>) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
  getAllKeys: () => Promise<string[]>;
}
