import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType, type NetworkState } from 'expo-network';
import { expoNetworkMonitor } from './expoNetworkMonitor';

jest.mock('expo-network');

const WIFI: NetworkState = { type: NetworkStateType.WIFI, isConnected: true, isInternetReachable: true };
const OFFLINE: NetworkState = { type: NetworkStateType.NONE, isConnected: false, isInternetReachable: false };

const listener = jest.fn();
const removeSubscription = jest.fn();

function subscribeWithState(initialState: NetworkState) {
  const initialRead = Promise.resolve(initialState);
  jest.mocked(getNetworkStateAsync).mockReturnValue(initialRead);
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove: removeSubscription });
  const unsubscribe = expoNetworkMonitor.subscribe(listener);
  return { initialRead, unsubscribe };
}

function emitState(state: NetworkState): void {
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0](state);
}

it('reports the initial state and then each change', async () => {
  await subscribeWithState(WIFI).initialRead;
  emitState(OFFLINE);

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('reports a captive portal as connected', async () => {
  await subscribeWithState({ ...WIFI, isInternetReachable: false }).initialRead;

  expect(listener.mock.calls).toEqual([[true]]);
});

it('reports a switch from Wi-Fi to cellular', async () => {
  await subscribeWithState(WIFI).initialRead;
  emitState({ ...WIFI, type: NetworkStateType.CELLULAR });

  expect(listener.mock.calls).toEqual([[true], [true]]);
});

it('ignores an event that repeats the state', async () => {
  await subscribeWithState(WIFI).initialRead;
  emitState(WIFI);

  expect(listener.mock.calls).toEqual([[true]]);
});

it('ignores an initial state that resolves after an event', async () => {
  const { initialRead } = subscribeWithState(OFFLINE);
  emitState(WIFI);
  await initialRead;

  expect(listener.mock.calls).toEqual([[true]]);
});

it('reports nothing after unsubscribing', async () => {
  const { initialRead, unsubscribe } = subscribeWithState(WIFI);
  unsubscribe();
  await initialRead;

  expect(listener).not.toHaveBeenCalled();
  expect(removeSubscription).toHaveBeenCalledTimes(1);
});
