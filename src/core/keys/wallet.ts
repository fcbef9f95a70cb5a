import * as v from 'valibot';

export const walletAddressSchema = v.object({
  id: v.string(),
  walletId: v.string(),
  /** The last component of the path m/44'/195'/0'/0/index. */
  index: v.number(),
  base58: v.string(),
  name: v.string(),
});
export type WalletAddress = v.InferOutput<typeof walletAddressSchema>;

export const walletSchema = v.object({
  id: v.string(),
  name: v.string(),
  /** The keystore key of the encrypted mnemonic. */
  mnemonicRef: v.string(),
  wordCount: v.number(),
  createdTimeMs: v.number(),
  /** Selects the card gradient, modulo the number of presets. */
  colorIndex: v.number(),
  /** Ordered by `index`. */
  addresses: v.array(walletAddressSchema),
});
export type Wallet = v.InferOutput<typeof walletSchema>;
