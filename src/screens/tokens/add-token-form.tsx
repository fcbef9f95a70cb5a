import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {AddressField} from '@app/components/send/address-field';
import {TokenSummary} from '@app/components/tokens/token-summary';
import {TokenWarning} from '@app/components/tokens/token-warning';
import {Button} from '@app/components/ui/button';
import {DetailRow} from '@app/components/ui/detail-row';
import {Notice} from '@app/components/ui/notice';
import {Panel} from '@app/components/ui/panel';
import {SkeletonList} from '@app/components/ui/skeleton-list';
import {Text} from '@app/components/ui/text';
import {useToast} from '@app/components/ui/use-toast';
import {
  extractAddress,
  resemblesMnemonic,
} from '@app/core/recipients/address-input';
import {stripInvisibleCharacters} from '@app/core/text/invisible-characters';
import type {Token} from '@app/core/tokens/token';
import {useClipboardReader} from '@app/hooks/use-clipboard-reader';
import {useStores} from '@app/hooks/use-stores';
import {useTokenClassifier} from '@app/hooks/use-token';
import {useTokenLookup} from '@app/hooks/use-token-lookup';
import {getChainErrorMessage} from '@app/i18n/chain-error-message';
import {t} from '@app/i18n/i18n';

const MAX_INPUT_LENGTH = 300;

export const AddTokenForm = observer(({onAdded}: {onAdded: () => void}) => {
  const readClipboard = useClipboardReader();
  const {network, tokens} = useStores();
  const {classifyToken} = useTokenClassifier();
  const {showToast} = useToast();
  const [text, setText] = useState('');
  const [isInputComplete, setIsInputComplete] = useState(false);

  const address = extractAddress(stripInvisibleCharacters(text));
  const lookup = useTokenLookup(address.ok ? address.value : null);
  const declaredToken = lookup.data?.ok ? lookup.data.value : null;
  const token = declaredToken && classifyToken(declaredToken);

  function changeText(rawInput: string, isComplete: boolean) {
    const input = rawInput.slice(0, MAX_INPUT_LENGTH);
    // A recovery phrase must not stay on a screen that allows capture.
    const isMnemonic = resemblesMnemonic(input);
    setText(isMnemonic ? '' : input);
    setIsInputComplete(isComplete || isMnemonic);
  }

  function getFieldError(): string | null {
    if (address.ok) {
      return lookup.data?.ok === false
        ? t(`tokens.add.errors.${lookup.data.error}`)
        : null;
    }
    if (address.error === 'evmAddress') {
      return t('tokens.add.errors.evmAddress');
    }
    return isInputComplete || address.error === 'checksum'
      ? t('tokens.add.errors.invalidAddress')
      : null;
  }

  async function addToken(newToken: Token) {
    try {
      await tokens.addToken(network.networkId, newToken);
      showToast(
        t('tokens.add.added', {symbol: classifyToken(newToken).symbol}),
      );
      onAdded();
    } catch {
      showToast(t('common.saveFailed'), 'error');
    }
  }

  const isSpam = token?.status === 'spam';
  return (
    <>
      <AddressField
        label={t('tokens.contract')}
        placeholder={t('tokens.add.placeholder')}
        text={text}
        error={getFieldError()}
        onChangeText={input => changeText(input, false)}
        onPaste={async () => changeText(await readClipboard(), true)}
        onSubmit={() => setIsInputComplete(true)}
      />
      {text === '' && (
        <Text variant="secondary" color="textSecondary">
          {t('tokens.add.hint')}
        </Text>
      )}
      {lookup.isLoading && <SkeletonList rowCount={1} tileShape="circle" />}
      {lookup.error && !token && (
        <Notice
          tone="error"
          title={t('asset.loadFailed')}
          text={getChainErrorMessage(lookup.error)}
          action={{label: t('common.retry'), onPress: lookup.refetch}}
        />
      )}
      {token && (
        <>
          <Panel padding="rows">
            <TokenSummary token={token} />
            <DetailRow
              label={t('tokens.decimals')}
              value={String(token.decimals)}
            />
          </Panel>
          <TokenWarning token={token} />
        </>
      )}
      <Button
        label={t(isSpam ? 'tokens.add.addAnyway' : 'tokens.add.confirm')}
        variant={isSpam ? 'destructive' : 'primary'}
        isDisabled={declaredToken === null}
        onPress={() => declaredToken && addToken(declaredToken)}
      />
    </>
  );
});
