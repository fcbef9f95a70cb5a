import {useEffect, useRef, useState} from 'react';

import {parseApiKey, parseServerUrl} from '@app/core/chain/node-settings';
import type {Result} from '@app/core/result';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import type {ConnectionErrors} from '@app/services/chain/connection-check';
import type {NetworkConfig} from '@app/services/chain/network-config';

type FieldName = 'nodeUrl' | 'indexUrl' | 'apiKey';
type FieldTexts = Record<FieldName, string>;

export type ConnectionResult = Result<NetworkConfig, ConnectionErrors>;

type ConnectionTest =
  | {status: 'idle' | 'running' | 'failed'}
  | {status: 'finished'; result: ConnectionResult};

/** The fields of the user's node and their connection test. An edit discards the test. */
export function useCustomNodeForm() {
  const {network} = useStores();
  const [savedTexts] = useState((): FieldTexts => {
    const {
      nodeUrl = '',
      indexUrl = '',
      apiKey = '',
    } = network.customNode?.config ?? {};
    return {nodeUrl, indexUrl, apiKey};
  });
  const [texts, setTexts] = useState(savedTexts);
  const [hasSavedApiKey, setHasSavedApiKey] = useState(
    savedTexts.apiKey !== '',
  );
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [connectionTest, setConnectionTest] = useState<ConnectionTest>({
    status: 'idle',
  });
  const testController = useRef<AbortController | null>(null);
  useEffect(() => () => testController.current?.abort(), []);

  const nodeUrl = parseServerUrl(texts.nodeUrl, 'node');
  const indexUrl = parseServerUrl(texts.indexUrl, 'index');
  const apiKey = parseApiKey(texts.apiKey);
  const getUrlError = (url: typeof nodeUrl) =>
    url.ok || !wasSubmitted ? null : t(`settings.node.urlErrors.${url.error}`);

  function setFieldText(name: FieldName, text: string) {
    testController.current?.abort();
    setConnectionTest({status: 'idle'});
    // The test needs no authentication, so it must not send the saved key to another URL.
    setTexts({...texts, ...(hasSavedApiKey && {apiKey: ''}), [name]: text});
    setHasSavedApiKey(false);
  }

  async function testConnection() {
    setWasSubmitted(true);
    if (!nodeUrl.ok || !indexUrl.ok || !apiKey.ok) {
      return;
    }
    testController.current?.abort();
    testController.current = new AbortController();
    const {signal} = testController.current;
    setConnectionTest({status: 'running'});
    const settings = {
      nodeUrl: nodeUrl.value,
      indexUrl: indexUrl.value,
      apiKey: apiKey.value,
    };
    const outcome = await network.checkCustomNode(settings, signal).then(
      (result): ConnectionTest => ({status: 'finished', result}),
      (): ConnectionTest => ({status: 'failed'}),
    );
    if (!signal.aborted) {
      setConnectionTest(outcome);
    }
  }

  return {
    texts,
    errors: {
      nodeUrl: getUrlError(nodeUrl),
      indexUrl: getUrlError(indexUrl),
      apiKey: apiKey.ok ? null : t('settings.node.apiKeyError'),
    },
    hasChanges:
      texts.nodeUrl !== savedTexts.nodeUrl ||
      texts.indexUrl !== savedTexts.indexUrl ||
      texts.apiKey !== savedTexts.apiKey,
    hasSavedApiKey,
    connectionTest,
    setFieldText,
    testConnection,
    clearTest: () => setConnectionTest({status: 'idle'}),
  };
}
