import {findUnusedKeys} from './unused-strings';

test('names a nested key that is not used', () => {
  const strings = {send: {title: 'Send', hint: 'Paste an address'}};

  expect(findUnusedKeys(strings, new Set(['send.title']))).toEqual([
    'send.hint',
  ]);
});

test('counts every plural form as used by its base key', () => {
  const strings = {hidden_one: '1 token', hidden_other: '{{count}} tokens'};

  expect(findUnusedKeys(strings, new Set(['hidden']))).toEqual([]);
});
