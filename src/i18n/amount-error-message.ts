import type {AmountError} from '@app/core/amount';
import type {Token} from '@app/core/tokens/token';

import {t} from './i18n';

export function getAmountErrorMessage(
  error: AmountError,
  {symbol, decimals}: Pick<Token, 'decimals' | 'symbol'>,
): string {
  return t(`send.amountError.${error}`, {symbol, decimals});
}
