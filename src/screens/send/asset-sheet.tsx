import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {Sheet} from '@app/components/ui/sheet';
import {selectToken} from '@app/core/transaction/send-draft';
import {t} from '@app/i18n/i18n';

import {AssetPicker} from './asset-picker';
import {useSendDraft} from './send-draft-context';

interface AssetSheetProps {
  isVisible: boolean;
  notice?: ReactNode;
  onSelected: (tokenId: string) => void;
  onClose: () => void;
}

/** Sets the draft's asset. */
export function AssetSheet({
  isVisible,
  notice,
  onSelected,
  onClose,
}: AssetSheetProps) {
  const navigation = useNavigation();
  const [, setDraft] = useSendDraft();
  return (
    <Sheet
      isVisible={isVisible}
      title={t('send.asset.choose')}
      layout="list"
      onClose={onClose}>
      <AssetPicker
        notice={notice}
        onSelect={tokenId => {
          setDraft(draft => selectToken(draft, tokenId));
          onClose();
          onSelected(tokenId);
        }}
        onReceive={() => {
          onClose();
          navigation.navigate('Receive');
        }}
      />
    </Sheet>
  );
}
