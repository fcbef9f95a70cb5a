import {ChainError} from '@app/core/chain/chain-error';

import {getChainErrorMessage} from './chain-error-message';

test('names the cause of a ChainError', () => {
  expect(
    getChainErrorMessage(new ChainError('rateLimited', 'status 429')),
  ).toContain('limiting requests');
});

test('never shows the text of another error', () => {
  expect(getChainErrorMessage(new Error('stack overflow'))).toBe(
    'Something went wrong while loading. Try again.',
  );
});
