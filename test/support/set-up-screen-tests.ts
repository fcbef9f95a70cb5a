import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

setUpTests();

// Time is simulated, so a long timeout costs nothing until a test fails.
configure({asyncUtilTimeout: 5000});

beforeEach(() => {
  jest.useFakeTimers({now: new Date(2027, 0, 10, 9, 41)});
});
