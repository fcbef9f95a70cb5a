import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import type {PermissionCheck} from '@app/core/permissions';
import {t} from '@app/i18n/i18n';
import {TONE_COLORS} from '@app/theme/colors';

import {Notice} from '../ui/notice';
import {Text} from '../ui/text';

/** Renders nothing for an address that only its own key controls. */
export function PermissionNotice({check}: {check: PermissionCheck}) {
  const {risk, foreignSigners} = check;
  if (risk === null) {
    return null;
  }
  const tone = risk === 'cannotSend' ? 'error' : 'warning';
  return (
    <Notice
      tone={tone}
      icon={ShieldAlert}
      title={t(`checks.permissions.${risk}.title`)}
      text={t(`checks.permissions.${risk}.text`)}>
      {foreignSigners.length > 0 && (
        <Text
          variant="caption"
          weight="medium"
          color={TONE_COLORS[tone].foreground}>
          {t('checks.permissions.signers', {
            count: foreignSigners.length,
            addresses: foreignSigners.join(', '),
          })}
        </Text>
      )}
    </Notice>
  );
}
