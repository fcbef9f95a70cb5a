import {useNavigation} from '@react-navigation/native';
import EyeClosed from 'lucide-react-native/icons/eye-closed';
import KeyRound from 'lucide-react-native/icons/key-round';
import Timer from 'lucide-react-native/icons/timer';
import {observer} from 'mobx-react-lite';

import {BIOMETRY_ICONS} from '@app/components/lock/biometry-icons';
import {ChoiceRow} from '@app/components/settings/choice-row';
import {SwitchRow} from '@app/components/settings/switch-row';
import {Panel} from '@app/components/ui/panel';
import {SettingsRow} from '@app/components/ui/settings-row';
import {useToast} from '@app/components/ui/use-toast';
import {useAuthentication} from '@app/hooks/use-authentication';
import {useBiometricsSetting} from '@app/hooks/use-biometrics-setting';
import {useStores} from '@app/hooks/use-stores';
import {getBiometryName} from '@app/i18n/biometry-name';
import {t} from '@app/i18n/i18n';
import {useSettingsUpdater} from '@app/screens/common/use-settings-updater';

const AUTO_LOCK_DELAYS_SECONDS = [0, 30, 60, 300, 900];

function formatAutoLockDelay(seconds: number): string {
  if (seconds === 0) {
    return t('settings.autoLock.immediately');
  }
  return seconds < 60
    ? t('settings.autoLock.seconds', {count: seconds})
    : t('settings.autoLock.minutes', {count: seconds / 60});
}

export const SecurityPanel = observer(() => {
  const navigation = useNavigation();
  const {values} = useStores().settings;
  const updateSettings = useSettingsUpdater();
  const {biometryType, isEnabled, setIsEnabled} = useBiometricsSetting();
  const {authenticateUser} = useAuthentication();
  const {showToast} = useToast();

  /** A longer delay weakens the lock, so it needs authentication. */
  async function setAutoLockDelay(autoLockSeconds: number) {
    if (autoLockSeconds > values.autoLockSeconds) {
      const authorization = await authenticateUser({
        reason: t('settings.autoLock.reason', {
          delay: formatAutoLockDelay(autoLockSeconds),
        }),
      });
      if (authorization === null) {
        return;
      }
      authorization.revoke();
    }
    await updateSettings({autoLockSeconds});
  }

  async function setBiometrics(isOn: boolean) {
    const failureMessage = await setIsEnabled(isOn);
    if (failureMessage !== null) {
      showToast(failureMessage, 'error');
    }
  }

  return (
    <Panel padding="rows">
      <SettingsRow
        icon={KeyRound}
        title={t('settings.changePasscode')}
        onPress={() => navigation.navigate('ChangePasscode')}
      />
      {biometryType !== null && (
        <SwitchRow
          icon={BIOMETRY_ICONS[biometryType]}
          title={t('settings.biometrics', {
            name: getBiometryName(biometryType),
          })}
          isOn={isEnabled}
          onChange={setBiometrics}
        />
      )}
      <ChoiceRow
        icon={Timer}
        title={t('settings.autoLock.title')}
        description={t('settings.autoLock.description')}
        values={AUTO_LOCK_DELAYS_SECONDS}
        selectedValue={values.autoLockSeconds}
        getLabel={formatAutoLockDelay}
        onSelect={setAutoLockDelay}
      />
      <SwitchRow
        icon={EyeClosed}
        title={t('settings.hideBalances')}
        isOn={values.areBalancesHidden}
        onChange={areBalancesHidden => updateSettings({areBalancesHidden})}
      />
    </Panel>
  );
});
