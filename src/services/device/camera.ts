/** `unavailable`: the device has no usable camera. */
export type CameraPermission = 'granted' | 'denied' | 'unavailable';

export interface Camera {
  /** Shows the system prompt if the user has not been asked yet. */
  requestPermission(): Promise<CameraPermission>;
  /** Reads the current permission without a prompt. */
  getPermission(): Promise<CameraPermission>;
}
