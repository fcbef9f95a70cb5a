/** Hands the user over to another app. */
export interface ExternalApps {
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Resolves when the share sheet closes, also after a cancellation. */
  shareText(text: string): Promise<void>;
}
