import type {LucideIcon} from 'lucide-react-native';
import {useState} from 'react';

import {OptionRow} from '@app/components/ui/option-row';
import {Panel} from '@app/components/ui/panel';
import {SettingsRow} from '@app/components/ui/settings-row';
import {Sheet} from '@app/components/ui/sheet';
import {Text} from '@app/components/ui/text';

interface ChoiceRowProps<Value> {
  icon: LucideIcon;
  title: string;
  /** Shown in the sheet, above the options. */
  description: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  getDescription?: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** A setting with a few values, which it lists in a sheet. */
export function ChoiceRow<Value extends string | number>({
  icon,
  title,
  description,
  values,
  selectedValue,
  getLabel,
  getDescription,
  onSelect,
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon={icon}
        title={title}
        value={getLabel(selectedValue)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <Text color="textSecondary">{description}</Text>
        <Panel padding="rows" role="radiogroup" aria-label={title}>
          {values.map(value => (
            <OptionRow
              key={value}
              title={getLabel(value)}
              description={getDescription?.(value)}
              isSelected={value === selectedValue}
              onPress={() => {
                setIsOpen(false);
                onSelect(value);
              }}
            />
          ))}
        </Panel>
      </Sheet>
    </>
  );
}
