import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';

import {Illustration} from '@app/components/ui/illustration';
import {PageTitle} from '@app/components/ui/page-title';
import {useIsCompactHeight} from '@app/components/ui/use-is-compact-height';
import {SPACING} from '@app/theme/metrics';

interface StepHeroProps {
  illustrationName: 'backup' | 'biometrics';
  icon?: LucideIcon;
  title: string;
  description: string;
}

/** An illustration and a title, centred in the height that the rest of the step leaves. */
export function StepHero({
  illustrationName,
  icon,
  title,
  description,
}: StepHeroProps) {
  const width = useIsCompactHeight() ? 130 : 240;
  return (
    <View style={styles.hero}>
      <Illustration name={illustrationName} icon={icon} width={width} />
      <PageTitle title={title} description={description} align="center" />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {flexGrow: 1, justifyContent: 'center', gap: SPACING.md},
});
