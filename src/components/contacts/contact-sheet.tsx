import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {StyleSheet, View} from 'react-native';

import {ActionTile} from '@app/components/ui/action-tile';
import {AddressText} from '@app/components/ui/address-text';
import {Avatar} from '@app/components/ui/avatar';
import {Button} from '@app/components/ui/button';
import {ButtonRow} from '@app/components/ui/button-row';
import {Panel} from '@app/components/ui/panel';
import {Sheet} from '@app/components/ui/sheet';
import {useIsLargeText} from '@app/components/ui/use-is-large-text';
import type {Contact} from '@app/core/recipients/contact';
import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';

interface ContactSheetProps {
  contact: Contact;
  isVisible: boolean;
  /** Disables Send and replaces its label. */
  sendDisabledReason: string | null;
  onSend: () => void;
  onCopy: () => void;
  onEdit: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function ContactSheet({
  contact: {address, label},
  isVisible,
  sendDisabledReason,
  onSend,
  onCopy,
  onEdit,
  onDelete,
  onClose,
}: ContactSheetProps) {
  const isLargeText = useIsLargeText();
  return (
    <Sheet
      isVisible={isVisible}
      title={label}
      onClose={onClose}
      footer={
        <Button
          label={sendDisabledReason ?? t('send.title')}
          icon={ArrowUpRight}
          isDisabled={sendDisabledReason !== null}
          onPress={onSend}
        />
      }>
      <Panel style={styles.panel}>
        <Avatar name={label} colorSeed={address} size={56} />
        <View style={!isLargeText && styles.address}>
          <AddressText address={address} size="large" align="center" />
        </View>
      </Panel>
      <ButtonRow>
        <ActionTile icon={Copy} label={t('common.copy')} onPress={onCopy} />
        <ActionTile icon={Pencil} label={t('contacts.edit')} onPress={onEdit} />
        <ActionTile
          icon={Trash}
          label={t('common.delete')}
          onPress={onDelete}
        />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  panel: {alignItems: 'center', gap: SPACING.md},
  // Five groups fit, so the two lines are about equally long.
  address: {maxWidth: 240},
});
