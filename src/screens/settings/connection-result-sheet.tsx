import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';

import {Button} from '@app/components/ui/button';
import {Icon} from '@app/components/ui/icon';
import {Notice} from '@app/components/ui/notice';
import {Panel} from '@app/components/ui/panel';
import {SettingsRow} from '@app/components/ui/settings-row';
import {Sheet} from '@app/components/ui/sheet';
import {t} from '@app/i18n/i18n';
import {getNetworkName} from '@app/i18n/network-name';
import type {NetworkConfig} from '@app/services/chain/network-config';

import type {ConnectionResult} from './use-custom-node-form';

const SERVER_PARTS = ['node', 'solidityNode', 'index'] as const;

interface ConnectionResultSheetProps {
  /** `null` closes the sheet. */
  result: ConnectionResult | null;
  onSave: (config: NetworkConfig) => void;
  onClose: () => void;
}

/** Shows a result for each server. Only a passed test offers to save. */
export function ConnectionResultSheet({
  result,
  onSave,
  onClose,
}: ConnectionResultSheetProps) {
  const errors = result?.ok === false ? result.error : null;
  return (
    <Sheet
      isVisible={result !== null}
      title={
        result?.ok
          ? t('settings.node.result.passed', {
              name: getNetworkName(result.value.networkId),
            })
          : t('settings.node.result.failed')
      }
      onClose={onClose}
      footer={
        result?.ok ? (
          <Button
            label={t('settings.node.save')}
            onPress={() => onSave(result.value)}
          />
        ) : (
          <Button label={t('common.keepEditing')} onPress={onClose} />
        )
      }>
      <Panel padding="rows">
        {SERVER_PARTS.map(part => {
          const errorCode = errors?.[part];
          return (
            <SettingsRow
              key={part}
              title={t(`settings.node.result.parts.${part}`)}
              description={
                errorCode
                  ? t(`settings.node.result.errors.${errorCode}`)
                  : t('settings.node.result.partPassed')
              }
              trailing={
                <Icon
                  icon={errorCode ? CircleX : CircleCheck}
                  color={errorCode ? 'error' : 'accent'}
                />
              }
            />
          );
        })}
      </Panel>
      {result?.ok && (
        <Notice tone="warning" text={t('settings.node.warning')} />
      )}
    </Sheet>
  );
}
