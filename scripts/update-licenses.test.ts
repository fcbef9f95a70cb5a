import licenses from '@assets/licenses.json';

import {dependencies} from '../package.json';

test('assets/licenses.json lists every dependency (npm run update:licenses)', () => {
  expect(licenses.libraries.map(({name}) => name)).toEqual(
    Object.keys(dependencies),
  );
});
