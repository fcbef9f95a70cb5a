import fc from 'fast-check';

import {parseApiKey, parseServerUrl} from './node-settings';

describe('parseServerUrl', () => {
  test.each([
    ['https://node.example', 'https://node.example'],
    ['  https://node.example/ \n', 'https://node.example'],
    ['node.example', 'https://node.example'],
    ['node.example:8090', 'https://node.example:8090'],
    ['HTTPS://Node.Example/Token', 'https://node.example/Token'],
    ['https://node.example/wallet/', 'https://node.example'],
    ['https://node.example/walletsolidity', 'https://node.example'],
    [
      'https://node.example/abc123/wallet/getnowblock',
      'https://node.example/abc123',
    ],
    ['https://node.example/v1', 'https://node.example/v1'],
    ['https://[2001:db8::1]:443', 'https://[2001:db8::1]:443'],
  ])('reads the node URL %j as %s', (text, value) => {
    expect(parseServerUrl(text, 'node')).toEqual({ok: true, value});
  });

  test('removes /v1 from an index URL', () => {
    expect(parseServerUrl('index.example/v1/', 'index')).toEqual({
      ok: true,
      value: 'https://index.example',
    });
  });

  test.each([
    [' ', 'empty'],
    ['http://node.example', 'notHttps'],
    ['grpc://node.example', 'notHttps'],
    ['https://user:secret@node.example', 'hasCredentials'],
    ['https://node.example?key=1', 'hasQuery'],
    ['https://', 'invalid'],
    ['https:/node.example', 'invalid'],
    ['my node', 'invalid'],
    ['https://node.example:70000', 'invalid'],
    ['https://n\u043ede.example', 'invalid'],
  ])('refuses %j as %s', (text, error) => {
    expect(parseServerUrl(text, 'node')).toEqual({ok: false, error});
  });

  test('refuses oversized text', () => {
    expect(parseServerUrl('a'.repeat(501), 'node')).toEqual({
      ok: false,
      error: 'tooLong',
    });
  });

  test('every accepted URL is HTTPS with no credentials, query or trailing slash', () => {
    const textArbitrary = fc.oneof(
      fc.string(),
      fc.webUrl({authoritySettings: {withUserInfo: true, withPort: true}}),
    );

    fc.assert(
      fc.property(textArbitrary, text => {
        const result = parseServerUrl(text, 'node');
        fc.pre(result.ok);

        expect(result).toMatchObject({
          value: expect.stringMatching(/^https:\/\/[^/@\s?#]+(\/[^/\s?#]+)*$/),
        });
      }),
      {seed: 195, numRuns: 200},
    );
  });
});

test.each<[string, object]>([
  [' abc-123\n', {ok: true, value: 'abc-123'}],
  [' ', {ok: true, value: undefined}],
  ['abc\ndef', {ok: false, error: 'invalid'}],
  ['clé', {ok: false, error: 'invalid'}],
])('parseApiKey(%j) is %j', (text, expected) => {
  expect(parseApiKey(text)).toEqual(expected);
});

test('an accepted API key is a valid header value', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({unit: 'binary'})), text => {
      const result = parseApiKey(text);
      const key = (result.ok && result.value) || 'none';

      expect(new Headers({key}).get('key')).toBe(key);
    }),
    {seed: 195, numRuns: 200},
  );
});
