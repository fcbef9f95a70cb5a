import {useState} from 'react';

import {parseAmount} from '@app/core/amount';
import {formatPlainAmount} from '@app/core/amount-format';
import {TRX, type Token} from '@app/core/tokens/token';

/** The text of an amount keypad. `amount` is in the base units of `unit`, and 0 while the text is incomplete. */
export function useAmountInput(
  initialText = '',
  {decimals, symbol}: Pick<Token, 'decimals' | 'symbol'> = TRX,
) {
  const [text, setText] = useState(initialText);
  const result = parseAmount(text, decimals, {source: 'typed', symbol});

  return {
    text,
    amount: result.ok ? result.value : 0n,
    setText,
    setAmountSun: (amountSun: bigint) =>
      setText(formatPlainAmount(amountSun, TRX.decimals)),
  };
}
