import type {ReactNode} from 'react';
import {View} from 'react-native';

import {groupAddress} from '@app/core/address';
import {
  type KnownAddress,
  splitAtDifference,
} from '@app/core/recipients/lookalike';
import {t} from '@app/i18n/i18n';
import type {ColorToken} from '@app/theme/colors';
import {RADII, SPACING} from '@app/theme/metrics';
import {createThemedStyles} from '@app/theme/themed-styles';

import {Button} from '../ui/button';
import {Notice} from '../ui/notice';
import {Text} from '../ui/text';

interface ComparedAddressProps {
  name: string;
  address: string;
  otherAddress: string;
  differenceColor: ColorToken;
}

function ComparedAddress(props: ComparedAddressProps) {
  const {name, otherAddress, differenceColor} = props;
  const styles = useStyles();
  const address = groupAddress(props.address);
  const {prefix, difference, suffix} = splitAtDifference(
    address,
    groupAddress(otherAddress),
  );
  return (
    <View
      accessible
      aria-label={t('checks.lookalike.spokenAddress', {
        name,
        address,
        difference,
      })}>
      <Text variant="caption" color="textSecondary">
        {name}
      </Text>
      <Text variant="address">
        {prefix}
        <Text
          variant="address"
          weight="bold"
          color={differenceColor}
          style={styles.difference}>
          {difference}
        </Text>
        {suffix}
      </Text>
    </View>
  );
}

interface LookalikeNoticeProps {
  address: string;
  imitated: KnownAddress;
  /** `null` hides the offer. */
  onUseKnown: (() => void) | null;
  /** The acknowledgement, on a screen that needs one. */
  children?: ReactNode;
}

export function LookalikeNotice({
  address,
  imitated,
  onUseKnown,
  children,
}: LookalikeNoticeProps) {
  const styles = useStyles();
  const {kind} = imitated;
  const values = {label: 'label' in imitated ? imitated.label : ''};
  return (
    <Notice
      tone="warning"
      title={t(`checks.lookalike.title.${kind}`, values)}
      text={t('checks.lookalike.text')}>
      <View style={styles.comparison}>
        <ComparedAddress
          name={t('checks.lookalike.entered')}
          address={address}
          otherAddress={imitated.address}
          differenceColor="error"
        />
        <ComparedAddress
          name={t(`checks.lookalike.known.${kind}`, values)}
          address={imitated.address}
          otherAddress={address}
          differenceColor={kind === 'similarRecipient' ? 'error' : 'accent'}
        />
        {onUseKnown && kind !== 'similarRecipient' && (
          <Button
            label={t(`checks.lookalike.use.${kind}`, values)}
            variant="secondary"
            size="medium"
            onPress={onUseKnown}
          />
        )}
      </View>
      {children}
    </Notice>
  );
}

const useStyles = createThemedStyles(colors => ({
  comparison: {
    gap: SPACING.sm,
    marginVertical: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.chip,
    backgroundColor: colors.background,
  },
  difference: {textDecorationLine: 'underline'},
}));
