import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {List} from '@app/components/ui/list';
import {SectionHeader} from '@app/components/ui/section-header';
import type {LabeledAddress} from '@app/core/recipients/labeled-address';
import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';

import {AddressRow} from './address-row';

/** A string is the title of a section. */
type RecipientItem = LabeledAddress | string;

interface RecipientListProps {
  contacts: readonly LabeledAddress[];
  ownAddresses: readonly LabeledAddress[];
  /** Scrolls with the rows, so the form stays usable above the keyboard. */
  header: ReactElement;
  onSelect: (address: string) => void;
}

function createSection(title: string, entries: readonly LabeledAddress[]) {
  return entries.length === 0 ? [] : [title, ...entries];
}

function getItemKey(item: RecipientItem): string {
  return typeof item === 'string' ? item : `${item.kind}/${item.address}`;
}

export function RecipientList({
  contacts,
  ownAddresses,
  header,
  onSelect,
}: RecipientListProps) {
  const items: RecipientItem[] = [
    ...createSection(t('send.recipient.contacts'), contacts),
    ...createSection(t('send.recipient.ownAddresses'), ownAddresses),
  ];
  return (
    <List
      data={items}
      keyExtractor={getItemKey}
      getItemType={item => typeof item}
      renderItem={({item}) =>
        typeof item === 'string' ? (
          <SectionHeader title={item} size="small" />
        ) : (
          <AddressRow
            address={item.address}
            label={item.label}
            onPress={() => onSelect(item.address)}
          />
        )
      }
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md},
});
