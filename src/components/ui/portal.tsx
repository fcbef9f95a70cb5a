import {type ReactElement, useId, useLayoutEffect} from 'react';

import {useOverlay} from './overlay-context';

interface PortalProps {
  /** False while the content animates out, which returns input to the screen below. */
  isModal: boolean;
  children: ReactElement;
}

/** Renders `children` in a full-screen layer of `OverlayProvider`, above the navigator. */
export function Portal({isModal, children}: PortalProps) {
  const id = useId();
  const {setLayer} = useOverlay();
  useLayoutEffect(
    () => setLayer(id, {content: children, isModal}),
    [children, id, isModal, setLayer],
  );
  useLayoutEffect(() => () => setLayer(id, null), [id, setLayer]);
  return null;
}
