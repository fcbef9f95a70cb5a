import {findForbiddenSources} from './forbidden-sources';

test.each([
  'dev/test-credentials.ts',
  'test/support/render-app.tsx',
  'src/core/address.test.ts',
  'node_modules/tronweb/lib/esm/index.js',
  'node_modules/other/node_modules/react-native-web/dist/index.js',
])('reports %s', path => {
  expect(findForbiddenSources([`/app/${path}`], '/app')).toEqual([path]);
});

test.each([
  'src/services/device/clock.ts',
  'node_modules/react-native-webview/index.js',
  'node_modules/library/dev/index.js',
])('allows %s, also in a checkout under a dev directory', path => {
  expect(findForbiddenSources([`/dev/app/${path}`], '/dev/app')).toEqual([]);
});
