import {useState} from 'react';

import type {ScenarioName} from '@dev/scenarios/scenarios';

import {PanelSection} from './panel-controls';
import type {PreviewController} from './preview-controller';

const CONDITIONS: {name: ScenarioName; label: string}[] = [
  {name: 'healthy', label: 'Healthy'},
  {name: 'slow', label: 'Slow'},
  {name: 'unreachable', label: 'Unreachable'},
  {name: 'rate-limited', label: 'Rate-limited'},
  {name: 'node-behind', label: 'Behind'},
  {name: 'refusing', label: 'Refuses sends'},
  {name: 'reply-lost', label: 'Loses send replies'},
  {name: 'dropping', label: 'Drops sends'},
];

export function NodeSection({controller}: {controller: PreviewController}) {
  const [selectedName, setSelectedName] = useState(
    () =>
      controller.appliedNames.findLast(name =>
        CONDITIONS.some(condition => condition.name === name),
      ) ?? 'healthy',
  );
  return (
    <PanelSection title="Node">
      {CONDITIONS.map(({name, label}) => (
        <button
          key={name}
          aria-pressed={name === selectedName}
          onClick={async () => {
            await controller.applyScenarios('healthy', name);
            setSelectedName(name);
          }}>
          {label}
        </button>
      ))}
    </PanelSection>
  );
}
