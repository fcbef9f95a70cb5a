import {act, renderHook} from '@testing-library/react-native';

import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';

import {useAcknowledgements} from './use-acknowledgements';

const {landlord, stranger} = DEMO_ADDRESSES;

test('an acknowledgement does not cover another address', () => {
  const warning = {code: 'contract'} as const;
  const {result, rerender} = renderHook(useAcknowledgements, {
    initialProps: landlord,
  });
  act(() => result.current.setAcknowledged(warning, true));
  expect(result.current.isAcknowledged(warning)).toBe(true);

  rerender(stranger);

  expect(result.current.isAcknowledged(warning)).toBe(false);
});
