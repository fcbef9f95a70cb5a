import {format} from 'date-fns/format';
import {useState} from 'react';

import {DAY_MS, MINUTE_MS} from '@dev/node/time-units';
import {readSelectedAddress} from '@dev/scenarios/scenario';
import {TEST_MNEMONIC, TEST_PASSCODE} from '@dev/test-credentials';

import {DeviceSection} from './device-section';
import {NodeSection} from './node-section';
import {PanelSection} from './panel-controls';
import type {PreviewController} from './preview-controller';

const TIME_STEPS = [
  {label: '+1 minute', durationMs: MINUTE_MS},
  {label: '+1 day', durationMs: DAY_MS},
  {label: '+14 days', durationMs: 14 * DAY_MS},
];

export function PreviewPanel({controller}: {controller: PreviewController}) {
  const {device} = controller.environment;
  const [report, setReport] = useState('');

  async function fundAddress() {
    if ((await readSelectedAddress(controller.environment)) === null) {
      setReport('Create or restore a wallet first.');
      return;
    }
    await controller.applyScenarios('funded-wallet');
    device.pullToRefresh();
    setReport('Sent 1,000 TRX and 500 USDT.');
  }

  function advanceClock(durationMs: number) {
    device.clock.advanceTime(durationMs);
    device.pullToRefresh();
    setReport(
      `It is now ${format(device.clock.getWallTimeMs(), 'd MMM yyyy, H:mm')}.`,
    );
  }

  return (
    <aside className="panel" aria-label="Preview controls">
      <h1>Trellis preview</h1>
      <p className="panel-warning">
        <strong>Never enter a real recovery phrase here.</strong> This page runs
        the app on a simulated phone and node, and forgets everything on reload.
      </p>
      <dl className="panel-credentials">
        <dt>Test phrase</dt>
        <dd>{TEST_MNEMONIC}</dd>
        <dt>Demo passcode</dt>
        <dd>{TEST_PASSCODE}</dd>
      </dl>

      <PanelSection title="Wallet">
        <button
          className="primary"
          onClick={() => controller.resetEnvironment('demo')}>
          Load demo wallet
        </button>
        <button onClick={fundAddress}>Fund address</button>
        <button onClick={() => device.pullToRefresh()}>Pull to refresh</button>
        <button onClick={() => controller.restartApp()}>Restart app</button>
        <button onClick={() => controller.resetEnvironment()}>Reset</button>
      </PanelSection>
      <NodeSection controller={controller} />
      <DeviceSection device={device} onReport={setReport} />
      <PanelSection title="Clock">
        {TIME_STEPS.map(({label, durationMs}) => (
          <button key={label} onClick={() => advanceClock(durationMs)}>
            {label}
          </button>
        ))}
      </PanelSection>
      <p className="panel-report" role="status">
        {report}
      </p>
    </aside>
  );
}
