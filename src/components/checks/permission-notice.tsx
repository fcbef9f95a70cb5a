import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import {StyleSheet, View} from 'react-native';

import {groupAddress} from '@app/core/address';
import type {PermissionCheck} from '@app/core/chain/permissions';
import {t} from '@app/i18n/i18n';
import {TONE_COLORS} from '@app/theme/colors';
import {SPACING} from '@app/theme/metrics';

import {Notice} from '../ui/notice';
import {Text} from '../ui/text';

/** Renders nothing for an address that only its own key controls. */
export function PermissionNotice({check}: {check: PermissionCheck}) {
  const {risk, foreignSigners} = check;
  if (risk === null) {
    return null;
  }
  const tone = risk === 'cannotSend' ? 'error' : 'warning';
  const color = TONE_COLORS[tone].foreground;
  return (
    <Notice
      tone={tone}
      icon={ShieldAlert}
      title={t(`checks.permissions.${risk}.title`)}
      text={t(`checks.permissions.${risk}.text`)}>
      {foreignSigners.length > 0 && (
        <View style={styles.signers}>
          <Text variant="caption" weight="semibold" color={color}>
            {t('checks.permissions.signers', {count: foreignSigners.length})}
          </Text>
          {foreignSigners.map(address => (
            <Text key={address} variant="caption" color={color}>
              {groupAddress(address)}
            </Text>
          ))}
        </View>
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({signers: {marginTop: SPACING.xs}});
