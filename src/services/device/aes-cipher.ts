/** AES-256-CBC with PKCS#7 padding. It has no authentication: callers add a MAC. */
export interface AesCipher {
  /** Returns the ciphertext as base64. */
  encrypt(plaintext: string, keyHex: string, ivHex: string): Promise<string>;
  decrypt(
    ciphertextBase64: string,
    keyHex: string,
    ivHex: string,
  ): Promise<string>;
}
