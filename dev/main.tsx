import {createRoot} from 'react-dom/client';

import {PreviewController} from './preview/preview-controller';
import {PreviewPage} from './preview/preview-page';
import {parseScenarioNames} from './scenarios/scenarios';

const controller = new PreviewController();
const root = createRoot(document.getElementById('root')!);

async function startPreview() {
  const query = new URLSearchParams(window.location.search);
  const names = parseScenarioNames(query.get('scenario') ?? '');
  root.render(<PreviewPage controller={controller} />);
  await controller.resetEnvironment(...names);
  window.preview = controller;
}

startPreview().catch((error: unknown) => {
  root.render(<p className="page-message">{String(error)}</p>);
  throw error;
});
