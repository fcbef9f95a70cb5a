import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';

const SOURCE_DIRECTORY = join(__dirname, '../src');
const QUOTED_HOST_PATTERN = /['"`](?:https?|wss?):\/\/([\w.-]+)/g;

// allowed-hosts.test.tsx covers the screens that it visits. This covers the rest.
test('the source names no host but the built-in nodes and their explorers', () => {
  const hosts = readdirSync(SOURCE_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .flatMap(path => [
      ...readFileSync(join(SOURCE_DIRECTORY, path), 'utf8').matchAll(
        QUOTED_HOST_PATTERN,
      ),
    ])
    .map(([, host]) => host);
  expect(new Set(hosts)).toEqual(
    new Set([
      'api.trongrid.io',
      'nile.trongrid.io',
      'tronscan.org',
      'nile.tronscan.org',
    ]),
  );
});
