/**
 * Storage for data that is not secret. Each value stays under 2 MB.
 * A failed operation rejects; `null` means that the item does not exist.
 */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
}
