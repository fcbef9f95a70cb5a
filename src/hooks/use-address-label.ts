import type {LabeledAddress} from '@app/core/recipients/labeled-address';

import {useStores} from './use-stores';

/** For lists: a constant-time look-up that keeps its identity until a label changes. */
export function useLabeledAddresses(): ReadonlyMap<string, LabeledAddress> {
  return useStores().addressDirectory.entriesByAddress;
}

/** The name of an own address or a contact, and `undefined` for any other address. */
export function useAddressLabel(address: string): string | undefined {
  return useLabeledAddresses().get(address)?.label;
}
