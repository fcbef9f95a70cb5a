import {useSyncExternalStore} from 'react';

import {App} from '@app/app';

import type {PreviewController} from './preview-controller';
import {PreviewPanel} from './preview-panel';
import {SystemBars} from './system-bars';

/** A narrower viewport is itself the phone. phone-frame.css has the same breakpoint. */
const wideViewportQuery = window.matchMedia('(min-width: 500px)');

function subscribeToViewport(listener: () => void): () => void {
  wideViewportQuery.addEventListener('change', listener);
  return () => wideViewportQuery.removeEventListener('change', listener);
}

export function PreviewPage({controller}: {controller: PreviewController}) {
  const launchId = useSyncExternalStore(
    controller.launchId.subscribe,
    controller.launchId.getValue,
  );
  const isWideViewport = useSyncExternalStore(
    subscribeToViewport,
    () => wideViewportQuery.matches,
  );
  if (launchId === null) {
    return <p className="page-message">Loading the scenario…</p>;
  }
  const {device, services} = controller.environment;
  return (
    <div className="page" key={launchId}>
      <div className="phone">
        <main className="phone-screen">
          <App services={services} />
        </main>
        {isWideViewport && <SystemBars clock={device.clock} />}
      </div>
      {isWideViewport && <PreviewPanel controller={controller} />}
    </div>
  );
}
