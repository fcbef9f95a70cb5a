export interface Clipboard {
  /** Call only when the user taps Paste. */
  readText(): Promise<string>;
  writeText(text: string): void;
}
