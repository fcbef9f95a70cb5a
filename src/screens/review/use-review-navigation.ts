import {usePreventRemove} from '@react-navigation/native';
import {useEffect} from 'react';

import type {SendState} from '@app/hooks/use-send-transaction';
import type {RootScreenProps} from '@app/navigation/root-routes';

/** Blocks every way back while the transaction is being sent, then opens its detail screen. */
export function useReviewNavigation(
  navigation: RootScreenProps<'Review'>['navigation'],
  sendState: SendState,
): void {
  const isSending = sendState.status === 'sending';
  const txId = sendState.status === 'submitted' ? sendState.txId : null;

  usePreventRemove(isSending, () => {});

  useEffect(() => {
    navigation.setOptions({gestureEnabled: !isSending});
  }, [navigation, isSending]);

  useEffect(() => {
    if (txId === null) {
      return;
    }
    // The form is removed too, so that Back cannot return to a filled-in payment.
    const tabs = navigation
      .getState()
      .routes.filter(route => route.name === 'Tabs');
    navigation.reset({
      index: tabs.length,
      routes: [
        ...tabs.map(({key, name, params}) => ({key, name, params})),
        {name: 'TransactionDetail', params: {txId}},
      ],
    });
  }, [navigation, txId]);
}
