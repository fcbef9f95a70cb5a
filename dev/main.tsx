import {createRoot} from 'react-dom/client';

import {App} from '@app/app';

import {createFakeEnvironment} from './fakes/fake-services';

const {services} = createFakeEnvironment();

createRoot(document.getElementById('root')!).render(
  <App services={services} />,
);
