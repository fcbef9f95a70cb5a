/** `generic` is Android's prompt, which does not name its sensor. */
export type BiometryType = 'faceId' | 'touchId' | 'generic';
