/**
 * The iOS keychain or the Android keystore: this device only, never synced.
 * A failed operation rejects; `null` means that the item does not exist.
 */
export interface Keystore {
  getItem(key: string): Promise<string | null>;
  /** Creates or replaces the item. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
}
