/**
 * The other party of a test transfer. It is index 1 of `TEST_MNEMONIC`, so a
 * wallet that has that index labels it as an own address.
 */
export const COUNTERPARTY_ADDRESS = 'TSeJkUh4Qv67VNFwY8LaAxERygNdy6NQZK';

export const USDT_CONTRACT_ADDRESS = 'TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t';
