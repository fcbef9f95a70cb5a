import {useNavigation} from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import Layers from 'lucide-react-native/icons/layers';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Zap from 'lucide-react-native/icons/zap';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {BenefitRow} from '@app/components/staking/benefit-row';
import {Button} from '@app/components/ui/button';
import {Illustration} from '@app/components/ui/illustration';
import {PageTitle} from '@app/components/ui/page-title';
import {useIsCompactHeight} from '@app/components/ui/use-is-compact-height';
import {convertStakeToUnits} from '@app/core/staking/resource-conversion';
import {MIN_STAKE_SUN} from '@app/core/staking/staking-limits';
import {SUN_PER_TRX} from '@app/core/tokens/token';
import {useChainParameters} from '@app/hooks/use-chain-parameters';
import {usePlanningResources} from '@app/hooks/use-planning-resources';
import {useRepresentatives} from '@app/hooks/use-representatives';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import {
  formatApr,
  formatResourceUnits,
  formatShortTrx,
} from '@app/i18n/staking-text';
import {SPACING} from '@app/theme/metrics';

/** The example's stake when the balance is hidden or too small to stake. */
const DEFAULT_EXAMPLE_SUN = 1000n * SUN_PER_TRX;

interface StakingIntroductionProps {
  address: string;
  balanceSun: bigint;
  canTransact: boolean;
}

/** What staking would do for a user with no stake. Each line gains its figures once they load. */
export const StakingIntroduction = observer(
  ({address, balanceSun, canTransact}: StakingIntroductionProps) => {
    const navigation = useNavigation();
    const isCompact = useIsCompactHeight();
    const {areBalancesHidden} = useStores().settings.values;
    const parameters = useChainParameters().data;
    const resources = usePlanningResources(address).data;
    const topRepresentative = useRepresentatives().data?.[0];
    const hasEnoughTrx = balanceSun >= MIN_STAKE_SUN;

    function describeFeeSaving(): string {
      const stakeSun =
        hasEnoughTrx && !areBalancesHidden ? balanceSun : DEFAULT_EXAMPLE_SUN;
      const units =
        resources &&
        convertStakeToUnits(stakeSun, 'energy', resources.networkSupply);
      return units && parameters
        ? t('staking.introduction.feesExample', {
            stake: formatShortTrx(stakeSun),
            energy: formatResourceUnits(units, 'energy'),
            saving: formatShortTrx(units * parameters.energyPriceSun),
          })
        : t('staking.introduction.feesText');
    }

    return (
      <>
        <View style={[styles.hero, !isCompact && styles.tallHero]}>
          {!isCompact && (
            <Illustration name="empty" icon={Layers} width={180} />
          )}
          <PageTitle
            title={t('staking.introduction.title')}
            description={
              hasEnoughTrx
                ? t('staking.introduction.text')
                : t('staking.introduction.textWithoutTrx')
            }
            align="center"
          />
        </View>
        <BenefitRow
          icon={Zap}
          title={t('staking.introduction.feesTitle')}
          text={describeFeeSaving()}
        />
        <BenefitRow
          icon={Gift}
          title={t('staking.introduction.rewardsTitle')}
          text={
            topRepresentative
              ? t('staking.introduction.rewardsExample', {
                  apr: formatApr(topRepresentative.grossRewardPerVoteSun),
                })
              : t('staking.introduction.rewardsText')
          }
        />
        <BenefitRow
          icon={LockOpen}
          title={t('staking.introduction.exitTitle')}
          text={
            parameters
              ? t('staking.introduction.exitExample', {
                  period: t('staking.dayCount', {
                    count: parameters.unstakeDelayDays,
                  }),
                })
              : t('staking.introduction.exitText')
          }
        />
        <View style={styles.actions}>
          {hasEnoughTrx ? (
            <Button
              label={t('staking.introduction.stake')}
              isDisabled={!canTransact}
              onPress={() => navigation.navigate('Staking', {screen: 'Stake'})}
            />
          ) : (
            <Button
              label={t('staking.introduction.receive')}
              onPress={() => navigation.navigate('Receive')}
            />
          )}
          <Button
            label={t('staking.introduction.plan')}
            variant="text"
            size="medium"
            onPress={() =>
              navigation.navigate('Staking', {screen: 'StakePlanner'})
            }
          />
        </View>
      </>
    );
  },
);

const styles = StyleSheet.create({
  hero: {alignItems: 'center', gap: SPACING.xs},
  tallHero: {paddingBottom: SPACING.md},
  actions: {flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.xs},
});
