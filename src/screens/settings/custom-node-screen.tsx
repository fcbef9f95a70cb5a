import Trash from 'lucide-react-native/icons/trash';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';

import {Button} from '@app/components/ui/button';
import {ConfirmationSheet} from '@app/components/ui/confirmation-sheet';
import {DiscardSheet} from '@app/components/ui/discard-sheet';
import {Header} from '@app/components/ui/header';
import {IconButton} from '@app/components/ui/icon-button';
import {Notice} from '@app/components/ui/notice';
import {Screen} from '@app/components/ui/screen';
import {TextField} from '@app/components/ui/text-field';
import {useToast} from '@app/components/ui/use-toast';
import {useDiscardGuard} from '@app/hooks/use-discard-guard';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import type {RootScreenProps} from '@app/navigation/root-routes';
import type {NetworkConfig} from '@app/services/chain/network-config';
import {SPACING} from '@app/theme/metrics';

import {ConnectionResultSheet} from './connection-result-sheet';
import {useCustomNodeForm} from './use-custom-node-form';
import {useNetworkChange} from './use-network-change';

/** Above the parsers' limits, so that longer text gets their error instead of being cut to a valid value. */
const MAX_FIELD_LENGTH = 1000;

export const CustomNodeScreen = observer(
  ({navigation}: RootScreenProps<'CustomNode'>) => {
    const {network} = useStores();
    const changeNetwork = useNetworkChange();
    const {showToast} = useToast();
    const form = useCustomNodeForm();
    const {connectionTest} = form;
    const [isRemoving, setIsRemoving] = useState(false);

    const {leaveAfterSave, sheetProps} = useDiscardGuard(form.hasChanges);

    function testConnection() {
      Keyboard.dismiss();
      void form.testConnection();
    }

    async function saveNode(config: NetworkConfig) {
      form.clearTest();
      const reason = t('settings.node.saveReason');
      if (await changeNetwork(reason, () => network.saveCustomNode(config))) {
        showToast(t('settings.node.saved'));
        leaveAfterSave();
      }
    }

    async function removeNode() {
      setIsRemoving(false);
      const reason = t('settings.node.removeReason');
      if (await changeNetwork(reason, () => network.removeCustomNode())) {
        leaveAfterSave();
      }
    }

    const getFieldProps = (name: keyof typeof form.texts) =>
      ({
        label: t(`settings.node.${name}`),
        value: form.texts[name],
        error: form.errors[name],
        onChangeText: (text: string) => form.setFieldText(name, text),
        maxLength: MAX_FIELD_LENGTH,
        maxFontSizeMultiplier: 1.3,
        autoCapitalize: 'none',
        autoComplete: 'off',
        autoCorrect: false,
      }) as const;

    return (
      <Screen
        contentStyle={styles.content}
        header={
          <Header
            title={t('settings.node.title')}
            onBack={navigation.goBack}
            right={
              network.customNode && (
                <IconButton
                  icon={Trash}
                  label={t('settings.node.remove')}
                  onPress={() => setIsRemoving(true)}
                />
              )
            }
          />
        }
        footer={
          <>
            {connectionTest.status === 'failed' && (
              <Notice
                tone="error"
                text={t('settings.node.result.unexpected')}
              />
            )}
            <Button
              label={t('settings.node.test')}
              isLoading={connectionTest.status === 'running'}
              onPress={testConnection}
            />
          </>
        }>
        <TextField
          {...getFieldProps('nodeUrl')}
          placeholder={t('settings.node.nodeUrlPlaceholder')}
          inputMode="url"
        />
        <TextField
          {...getFieldProps('indexUrl')}
          placeholder={t('settings.node.indexUrlPlaceholder')}
          hint={t('settings.node.indexUrlHint')}
          inputMode="url"
        />
        <TextField
          {...getFieldProps('apiKey')}
          hint={t(
            form.hasSavedApiKey
              ? 'settings.node.savedApiKeyHint'
              : 'settings.node.apiKeyHint',
          )}
          secureTextEntry
          enterKeyHint="go"
          onSubmitEditing={testConnection}
        />
        <ConnectionResultSheet
          result={
            connectionTest.status === 'finished' ? connectionTest.result : null
          }
          onSave={saveNode}
          onClose={form.clearTest}
        />
        <ConfirmationSheet
          isVisible={isRemoving}
          title={t('settings.node.removeTitle')}
          text={t('settings.node.removeText')}
          confirmLabel={t('settings.node.remove')}
          isDestructive
          onConfirm={removeNode}
          onCancel={() => setIsRemoving(false)}
        />
        <DiscardSheet {...sheetProps} />
      </Screen>
    );
  },
);

// A hint is nearer to its own field than to the next label.
const styles = StyleSheet.create({content: {gap: SPACING.gutter}});
