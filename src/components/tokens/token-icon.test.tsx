import {screen} from '@testing-library/react-native';
import {SvgAst} from 'react-native-svg';

import {MAINNET_ID} from '@app/core/chain/network';
import {getVerifiedTokens} from '@app/core/tokens/verified-tokens';
import {FAKE_USDT} from '@dev/scenarios/demo-tokens';
import {renderComponent} from '@test/support/render-component';

import {TokenIcon} from './token-icon';

test.each(getVerifiedTokens(MAINNET_ID))('$symbol has a logo', token => {
  renderComponent(<TokenIcon token={token} />);

  expect(screen.UNSAFE_queryByType(SvgAst)).not.toBeNull();
});

test('a contract that copies a verified symbol has no logo', () => {
  renderComponent(<TokenIcon token={{id: FAKE_USDT.id, symbol: 'USDT'}} />);

  expect(screen.UNSAFE_queryByType(SvgAst)).toBeNull();
});
