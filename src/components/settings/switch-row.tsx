import type {LucideIcon} from 'lucide-react-native';

import {SettingsRow} from '@app/components/ui/settings-row';
import {Switch} from '@app/components/ui/switch';

interface SwitchRowProps {
  icon: LucideIcon;
  title: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({icon, title, isOn, onChange}: SwitchRowProps) {
  return (
    <SettingsRow
      icon={icon}
      title={title}
      trailing={<Switch label={title} isOn={isOn} onChange={onChange} />}
    />
  );
}
