export const BLOCK_INTERVAL_MS = 3000;
export const DAY_MS = 24 * 60 * 60_000;

export interface BlockHeader {
  /** 32 bytes as hex. */
  id: string;
  number: number;
  timestampMs: number;
}
