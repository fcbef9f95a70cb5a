export interface CaptureProtection {
  /** Blocks screenshots and recordings until every returned function has been called. */
  blockCapture(): () => void;
  /** Reports a screenshot or recording that the system let start. Returns the function that unsubscribes. */
  subscribeToCapture(listener: () => void): () => void;
}
