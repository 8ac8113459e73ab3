import { addNetworkStateListener } from 'expo-network';

import { subscribeToNetwork } from './subscribeToNetwork';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const CELLULAR = { ...WIFI, type: 'CELLULAR' };
const NONE = { type: 'NONE', isConnected: false, isInternetReachable: false };

it.each([
  ['a repeated state once', [WIFI, WIFI], [true]],
  ['a change of network', [WIFI, CELLULAR], [true, true]],
  ['a loss and a return', [WIFI, NONE, WIFI], [true, false, true]],
])('reports %s', (_name, states, expected) => {
  const listener = jest.fn();
  subscribeToNetwork(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;
  states.forEach((state) => emitState(state));
  expect(listener.mock.calls.flat()).toEqual(expected);
});
