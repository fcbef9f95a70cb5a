import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import {Panel} from '@app/components/ui/panel';
import {SettingsRow} from '@app/components/ui/settings-row';
import {t} from '@app/i18n/i18n';

interface WalletMenuProps {
  onRename: () => void;
  onReveal: () => void;
  onDelete: () => void;
}

export function WalletMenu({onRename, onReveal, onDelete}: WalletMenuProps) {
  return (
    <>
      <Panel padding="rows">
        <SettingsRow
          icon={Pencil}
          title={t('wallets.menu.rename')}
          onPress={onRename}
        />
        <SettingsRow
          icon={KeyRound}
          title={t('wallets.menu.reveal')}
          onPress={onReveal}
        />
      </Panel>
      <Panel padding="rows">
        <SettingsRow
          icon={Trash}
          title={t('wallets.menu.delete')}
          isDestructive
          onPress={onDelete}
        />
      </Panel>
    </>
  );
}
