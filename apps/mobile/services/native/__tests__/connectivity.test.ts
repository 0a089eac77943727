import { waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import { connectivity } from '../connectivity';

const WIFI = { type: 'wifi', isConnected: true };
const NO_NETWORK = { type: 'none', isConnected: false };
let networkState = WIFI;

// Only the native module is a mock, so NetInfo's own reachability code runs.
NativeModules.RNCNetInfo.getCurrentState.mockImplementation(async () => networkState);

const listener = jest.fn();
let unsubscribe: () => void;

function emitNetworkState(state: typeof WIFI) {
    networkState = state;
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

beforeEach(async () => {
    global.fetch = jest.fn();
    emitNetworkState(WIFI);
    unsubscribe = connectivity.subscribe(listener);
    await waitFor(() => expect(listener).toHaveBeenCalled());
});

afterEach(() => unsubscribe());

test('reports the current state and then each change', () => {
    emitNetworkState(NO_NETWORK);

    expect(listener.mock.calls).toEqual([[true], [false]]);
});

test('does not report a change between two working networks', () => {
    emitNetworkState({ type: 'cellular', isConnected: true });

    expect(listener).toHaveBeenCalledTimes(1);
});

test('sends no reachability request', () => {
    expect(global.fetch).not.toHaveBeenCalled();
});

test('reports a change that happened while the app was suspended', async () => {
    networkState = NO_NETWORK;
    const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.calls[0];

    onAppStateChange('active');

    await waitFor(() => expect(listener).toHaveBeenLastCalledWith(false));
});
