import {type ReactNode, createContext, use} from 'react';

export type ToastTone = 'success' | 'error';

export interface OverlayLayer {
  content: ReactNode;
  /** The top modal layer takes every touch and hides the rest from screen readers. */
  isModal: boolean;
}

export interface Overlay {
  isLocked: boolean;
  /** Adds or updates the layer `id`. A `layer` of null removes it. */
  setLayer: (id: string, layer: OverlayLayer | null) => void;
  showToast: (message: string, tone?: ToastTone) => void;
}

export const OverlayContext = createContext<Overlay | null>(null);

export function useOverlay(): Overlay {
  const overlay = use(OverlayContext);
  if (!overlay) {
    throw new Error('useOverlay was called outside OverlayProvider');
  }
  return overlay;
}
