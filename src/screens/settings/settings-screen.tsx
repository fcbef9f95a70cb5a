import {useNavigation} from '@react-navigation/native';
import {parseISO} from 'date-fns/parseISO';
import BookUser from 'lucide-react-native/icons/book-user';
import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Wallet from 'lucide-react-native/icons/wallet';
import {observer} from 'mobx-react-lite';

import {ChoiceRow} from '@app/components/settings/choice-row';
import {Header} from '@app/components/ui/header';
import {IconButton} from '@app/components/ui/icon-button';
import {Panel} from '@app/components/ui/panel';
import {Screen} from '@app/components/ui/screen';
import {SettingsRow} from '@app/components/ui/settings-row';
import {formatInteger} from '@app/core/amount-format';
import {APPEARANCES} from '@app/core/appearance';
import {getCurrencySign} from '@app/core/prices/fiat';
import {BUNDLED_RATE_TABLE} from '@app/core/prices/fx-rates';
import {FIAT_CURRENCIES} from '@app/core/prices/price';
import {usePortfolio} from '@app/hooks/use-portfolio';
import {useSelectedAddress} from '@app/hooks/use-selected-address';
import {useServices} from '@app/hooks/use-services';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import {formatDate} from '@app/i18n/time-format';
import {useSettingsUpdater} from '@app/screens/common/use-settings-updater';

import {SecurityPanel} from './security-panel';

export const SettingsScreen = observer(() => {
  const navigation = useNavigation();
  const {clock} = useServices();
  const {contacts, network, session, settings, wallets} = useStores();
  const updateSettings = useSettingsUpdater();
  const {data: portfolio, fiat} = usePortfolio(useSelectedAddress().base58, {
    isCacheOnly: true,
  });
  const rateTimeMs = parseISO(
    fiat.rateDate ?? BUNDLED_RATE_TABLE.date,
  ).getTime();

  return (
    <Screen
      isTabScreen
      header={
        <Header
          title={t('settings.title')}
          right={
            <IconButton
              icon={Lock}
              label={t('settings.lockNow')}
              onPress={() => session.lock()}
            />
          }
        />
      }>
      <Panel padding="rows">
        <SettingsRow
          icon={Wallet}
          title={t('wallets.title')}
          value={formatInteger(wallets.wallets.length)}
          onPress={() => navigation.navigate('Wallets')}
        />
        <SettingsRow
          icon={BookUser}
          title={t('settings.contacts')}
          value={formatInteger(contacts.contacts.length)}
          onPress={() => navigation.navigate('Contacts')}
        />
        <SettingsRow
          icon={EyeOff}
          title={t('settings.hiddenTokens')}
          value={
            portfolio?.areTokensKnown
              ? formatInteger(portfolio.hiddenCount)
              : undefined
          }
          onPress={() => navigation.navigate('Tokens')}
        />
      </Panel>
      <SecurityPanel />
      <Panel padding="rows">
        <ChoiceRow
          icon={CircleDollarSign}
          title={t('settings.currency.title')}
          description={t('settings.currency.description', {
            date: formatDate(rateTimeMs, clock.getWallTimeMs()),
          })}
          values={FIAT_CURRENCIES}
          selectedValue={settings.values.currency}
          getLabel={currency => currency}
          getDescription={currency =>
            `${t(`settings.currency.names.${currency}`)} · ${getCurrencySign(currency)}`
          }
          onSelect={currency => updateSettings({currency})}
        />
        <ChoiceRow
          icon={SunMoon}
          title={t('settings.appearance.title')}
          description={t('settings.appearance.description')}
          values={APPEARANCES}
          selectedValue={settings.values.appearance}
          getLabel={appearance => t(`settings.appearance.names.${appearance}`)}
          onSelect={appearance => updateSettings({appearance})}
        />
        <SettingsRow
          icon={Globe}
          title={t('settings.network.title')}
          value={t(`settings.network.names.${network.selection}`)}
          onPress={() => navigation.navigate('Network')}
        />
        <SettingsRow
          icon={Info}
          title={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </Panel>
    </Screen>
  );
});
