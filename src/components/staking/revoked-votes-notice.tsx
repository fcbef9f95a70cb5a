import {formatInteger} from '@app/core/amount-format';
import type {Account} from '@app/core/chain/account';
import type {UnstakeEffect} from '@app/core/staking/stake-effects';
import {getVotePower} from '@app/core/staking/staking-limits';
import {sumVotes} from '@app/core/staking/votes';
import {t} from '@app/i18n/i18n';
import {formatVoteCount} from '@app/i18n/staking-text';

import {Notice} from '../ui/notice';

interface RevokedVotesNoticeProps {
  account: Account;
  effect: Pick<UnstakeEffect, 'revokedVoteCount' | 'votePower'>;
}

/** Explains how an unstake lowers the cast votes. Renders `null` if it does not. */
export function RevokedVotesNotice({account, effect}: RevokedVotesNoticeProps) {
  if (effect.revokedVoteCount === 0n) {
    return null;
  }
  const castCount = sumVotes(account.votes);
  const keptCount = castCount - effect.revokedVoteCount;
  // The node rounds each vote down, so it can revoke more than the vote power lost.
  const remainderCount = getVotePower(account) - effect.votePower - keptCount;

  return (
    <Notice
      tone="warning"
      title={t('staking.review.revokedTitle', {
        castCount: formatInteger(castCount),
        keptCount: formatInteger(keptCount),
      })}
      text={
        remainderCount > 0n
          ? t('staking.review.revokedTextWithRemainder', {
              votes: formatVoteCount(remainderCount),
            })
          : t('staking.review.revokedText')
      }
    />
  );
}
