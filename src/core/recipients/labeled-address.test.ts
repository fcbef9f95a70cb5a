import {searchAddresses} from './labeled-address';

const ENTRIES = [
  {label: 'Landlord', address: 'TYJhGnguSCQQhNXmiGPPovLzvLffqEQ9BJ'},
  {label: 'Mum', address: 'TSeJkUh4Qv67VNFwY8LaAxERygNdy6NQZK'},
];

test.each([
  ['', ['Landlord', 'Mum']],
  [' LORD ', ['Landlord']],
  ['la', ['Landlord']],
  ['TSe', ['Mum']],
  ['nqzk', ['Mum']],
  ['.*', []],
])('the query %j matches %j', (query, expectedLabels) => {
  expect(searchAddresses(ENTRIES, query).map(({label}) => label)).toEqual(
    expectedLabels,
  );
});
