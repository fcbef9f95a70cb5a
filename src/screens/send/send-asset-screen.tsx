import {Header} from '@app/components/ui/header';
import {Screen} from '@app/components/ui/screen';
import {selectToken} from '@app/core/transaction/send-draft';
import {t} from '@app/i18n/i18n';
import type {SendScreenProps} from '@app/navigation/send-routes';
import {NetworkBadge} from '@app/screens/common/network-badge';

import {AssetPicker} from './asset-picker';
import {useSendDraft} from './send-draft-context';

export function SendAssetScreen({navigation}: SendScreenProps<'SendAsset'>) {
  const [, setDraft] = useSendDraft();
  return (
    <Screen
      layout="list"
      header={
        <Header
          title={t('send.asset.choose')}
          badge={<NetworkBadge />}
          onClose={navigation.goBack}
        />
      }>
      <AssetPicker
        onSelect={tokenId => {
          setDraft(draft => selectToken(draft, tokenId));
          navigation.navigate('SendRecipient');
        }}
        onReceive={() => navigation.navigate('Receive')}
      />
    </Screen>
  );
}
