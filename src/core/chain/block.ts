export const BLOCK_INTERVAL_MS = 3000;

export interface BlockHeader {
  /** 32 bytes as hex. */
  id: string;
  number: number;
  timestampMs: number;
}
