import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING} from '@app/theme/metrics';
import {createThemedStyles} from '@app/theme/themed-styles';

import {Icon} from './icon';
import {Text} from './text';
import {Touchable} from './touchable';

interface TabBarProps<Name> {
  tabs: ReadonlyArray<{name: Name; label: string; icon: LucideIcon}>;
  selectedTab: Name;
  onSelect: (name: Name) => void;
}

/** Includes the bottom inset, so the screens above it set `isTabScreen`. */
export function TabBar<Name extends string>({
  tabs,
  selectedTab,
  onSelect,
}: TabBarProps<Name>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {tabs.map(({name, label, icon}) => {
        const isSelected = name === selectedTab;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={styles.tab}>
            <Icon
              icon={icon}
              color={color}
              strokeWidth={isSelected ? 2.2 : 1.7}
            />
            <Text variant="tabLabel" color={color} numberOfLines={1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
}));
