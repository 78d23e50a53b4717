/** Durable string storage. Writing one key is atomic; writing several keys is not. */
export interface KeyValueStorage {
  /** Resolves to one value per key, in order, with null for a missing key. */
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  setMany(entries: readonly [key: string, value: string][]): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}
