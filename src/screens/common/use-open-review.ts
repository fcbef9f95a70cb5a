import {useNavigation} from '@react-navigation/native';

import {
  type TransactionIntent,
  serializeIntent,
} from '@app/core/transaction/intent';

export function useOpenReview(): (intent: TransactionIntent) => void {
  const navigation = useNavigation();
  return intent =>
    navigation.navigate('Review', {serializedIntent: serializeIntent(intent)});
}
