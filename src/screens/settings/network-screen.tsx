import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Server from 'lucide-react-native/icons/server';
import {observer} from 'mobx-react-lite';

import {Header} from '@app/components/ui/header';
import {Icon} from '@app/components/ui/icon';
import {Notice} from '@app/components/ui/notice';
import {OptionRow} from '@app/components/ui/option-row';
import {Panel} from '@app/components/ui/panel';
import {Screen} from '@app/components/ui/screen';
import {SettingsRow} from '@app/components/ui/settings-row';
import {Text} from '@app/components/ui/text';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import {getNetworkName} from '@app/i18n/network-name';
import type {NetworkSelection} from '@app/models/network-store';
import type {RootScreenProps} from '@app/navigation/root-routes';

import {useNetworkChange} from './use-network-change';

const NETWORK_ICONS = {mainnet: Globe, nile: FlaskConical, custom: Server};

export const NetworkScreen = observer(
  ({navigation}: RootScreenProps<'Network'>) => {
    const {network} = useStores();
    const changeNetwork = useNetworkChange();
    const customConfig = network.customNode?.config;

    function renderOption(selection: NetworkSelection, description: string) {
      const name = t(`settings.network.names.${selection}`);
      const isSelected = selection === network.selection;
      const selectNetwork = () => {
        if (!isSelected) {
          void changeNetwork(t('settings.network.switchReason', {name}), () =>
            network.selectNetwork(selection),
          );
        }
      };
      return (
        <OptionRow
          tile={
            <Icon
              icon={NETWORK_ICONS[selection]}
              color={isSelected ? 'accent' : 'textPrimary'}
              size={22}
            />
          }
          title={name}
          description={description}
          isSelected={isSelected}
          onPress={selectNetwork}
        />
      );
    }

    return (
      <Screen
        header={
          <Header
            title={t('settings.network.title')}
            onBack={navigation.goBack}
          />
        }>
        <Panel
          padding="rows"
          role="radiogroup"
          aria-label={t('settings.network.title')}>
          {renderOption('mainnet', t('settings.network.mainnetDescription'))}
          {renderOption('nile', t('settings.network.nileDescription'))}
          {customConfig &&
            renderOption(
              'custom',
              `${getNetworkName(customConfig.networkId)} · ${customConfig.nodeUrl.replace('https://', '')}`,
            )}
        </Panel>
        <Panel padding="rows">
          <SettingsRow
            icon={customConfig ? Pencil : Plus}
            title={t(
              customConfig
                ? 'settings.network.editNode'
                : 'settings.network.addNode',
            )}
            onPress={() => navigation.navigate('CustomNode')}
          />
        </Panel>
        {!network.isMainnet && (
          <Notice tone="warning" text={t('settings.network.offMainnet')} />
        )}
        <Text variant="secondary" color="textSecondary">
          {t('settings.network.note')}
        </Text>
      </Screen>
    );
  },
);
