/** Valid addresses for tests. Nobody is paid through them. */
export const LANDLORD_ADDRESS = 'TSeJkUh4Qv67VNFwY8LaAxERygNdy6NQZK';
export const USDT_CONTRACT_ADDRESS = 'TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t';
