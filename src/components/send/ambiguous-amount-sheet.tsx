import ChevronRight from 'lucide-react-native/icons/chevron-right';

import {Icon} from '@app/components/ui/icon';
import {ListRow} from '@app/components/ui/list-row';
import {Panel} from '@app/components/ui/panel';
import {Sheet} from '@app/components/ui/sheet';
import {Text} from '@app/components/ui/text';
import {getAmbiguousAmountTexts} from '@app/core/amount';
import {t} from '@app/i18n/i18n';

interface AmbiguousAmountSheetProps {
  /** `null` closes the sheet. */
  pastedText: string | null;
  symbol: string;
  onSelect: (amountText: string) => void;
  onClose: () => void;
}

/** Asks whether a pasted `1,234` is over a thousand or a little over 1. */
export function AmbiguousAmountSheet({
  pastedText,
  symbol,
  onSelect,
  onClose,
}: AmbiguousAmountSheetProps) {
  const {groupedText, decimalText} = getAmbiguousAmountTexts(
    pastedText ?? '',
    symbol,
  );
  const options = [
    {text: groupedText, description: t('send.amount.ambiguousGrouped')},
    {text: decimalText, description: t('send.amount.ambiguousDecimal')},
  ];
  return (
    <Sheet
      isVisible={pastedText !== null}
      title={t('send.amount.ambiguousTitle')}
      onClose={onClose}>
      <Text color="textSecondary">{t('send.amount.ambiguousText')}</Text>
      {options.map(({text, description}) => (
        <Panel key={description} padding="rows">
          <ListRow
            title={`${text} ${symbol}`}
            subtitle={description}
            trailing={<Icon icon={ChevronRight} color="textSecondary" />}
            onPress={() => onSelect(text)}
          />
        </Panel>
      ))}
    </Sheet>
  );
}
