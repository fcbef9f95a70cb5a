import Plus from 'lucide-react-native/icons/plus';
import RotateCcwKey from 'lucide-react-native/icons/rotate-ccw-key';

import {Panel} from '@app/components/ui/panel';
import {SettingsRow} from '@app/components/ui/settings-row';
import {Sheet} from '@app/components/ui/sheet';
import {t} from '@app/i18n/i18n';

interface AddWalletSheetProps {
  isVisible: boolean;
  onSelect: (method: 'create' | 'restore') => void;
  onClose: () => void;
}

export function AddWalletSheet({
  isVisible,
  onSelect,
  onClose,
}: AddWalletSheetProps) {
  return (
    <Sheet
      isVisible={isVisible}
      title={t('wallets.add.title')}
      onClose={onClose}>
      <Panel padding="rows">
        <SettingsRow
          icon={Plus}
          title={t('wallets.add.create')}
          description={t('wallets.add.createDescription')}
          onPress={() => onSelect('create')}
        />
        <SettingsRow
          icon={RotateCcwKey}
          title={t('wallets.add.restore')}
          description={t('wallets.add.restoreDescription')}
          onPress={() => onSelect('restore')}
        />
      </Panel>
    </Sheet>
  );
}
