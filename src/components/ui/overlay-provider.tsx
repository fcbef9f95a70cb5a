import {type ReactNode, useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  OverlayContext,
  type OverlayLayer,
  type ToastTone,
} from './overlay-context';
import {Toast} from './toast';

interface ToastMessage {
  id: number;
  message: string;
  tone: ToastTone;
}

interface OverlayProviderProps {
  /** While true, every sheet is closed and none opens. */
  isLocked: boolean;
  children: ReactNode;
}

/**
 * Draws sheets and toasts above `children` as plain views, which the lock and
 * the privacy cover can hide. Sheet content receives the contexts above this
 * provider, so it belongs inside all the others.
 */
export function OverlayProvider({isLocked, children}: OverlayProviderProps) {
  const [layers, setLayers] = useState<ReadonlyMap<string, OverlayLayer>>(
    new Map(),
  );
  const [toast, setToast] = useState<ToastMessage | null>(null);

  const setLayer = useCallback((id: string, layer: OverlayLayer | null) => {
    setLayers(previousLayers => {
      const nextLayers = new Map(previousLayers);
      if (layer === null) {
        nextLayers.delete(id);
      } else {
        nextLayers.set(id, layer);
      }
      return nextLayers;
    });
  }, []);
  const showToast = useCallback(
    (message: string, tone: ToastTone = 'success') => {
      setToast(previousToast => ({
        id: (previousToast?.id ?? 0) + 1,
        message,
        tone,
      }));
    },
    [],
  );
  const hideToast = useCallback(() => setToast(null), []);
  const overlay = useMemo(
    () => ({isLocked, setLayer, showToast}),
    [isLocked, setLayer, showToast],
  );

  const topModalLayer = Array.from(layers.values())
    .filter(layer => layer.isModal)
    .pop();

  return (
    <OverlayContext value={overlay}>
      <View style={styles.fill}>
        <View
          collapsable={false}
          aria-hidden={topModalLayer !== undefined}
          style={styles.fill}>
          {children}
        </View>
        {Array.from(layers, ([id, layer]) => (
          <View
            key={id}
            collapsable={false}
            aria-hidden={layer !== topModalLayer}
            style={[styles.layer, !layer.isModal && styles.inert]}>
            {layer.content}
          </View>
        ))}
        {toast && (
          <Toast
            key={toast.id}
            message={toast.message}
            tone={toast.tone}
            onHidden={hideToast}
          />
        )}
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  layer: {position: 'absolute', inset: 0, overflow: 'hidden'},
  inert: {pointerEvents: 'none'},
});
