import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';
import { createConnectivity } from '../../../src/services/native/connectivity';
import { lifecycle, runPermissionRequest } from '../../../src/services/native/lifecycle';

jest.mock('react-native', () => ({ Platform: {}, AppState: { addEventListener: jest.fn() } }));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
  addEventListener: jest.fn(),
}));

describe('connectivity', () => {
  test('the reachability check, which contacts a third party, is off', () => {
    createConnectivity();

    const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });

  test.each([
    ['wifi', true, false, { isConnected: true, isUnmeteredWifi: true }],
    ['wifi', true, true, { isConnected: true, isUnmeteredWifi: false }],
    ['cellular', true, false, { isConnected: true, isUnmeteredWifi: false }],
    ['unknown', null, undefined, { isConnected: true, isUnmeteredWifi: false }],
    ['none', false, undefined, { isConnected: false, isUnmeteredWifi: false }],
  ])(
    'type %s, connected %s and expensive %s is %j',
    async (type, isConnected, isConnectionExpensive, expected) => {
      jest
        .mocked(NetInfo.fetch)
        .mockResolvedValue({ type, isConnected, details: { isConnectionExpensive } });

      expect(await createConnectivity().getState()).toEqual(expected);
    },
  );

  test('a change of signal strength is not reported', () => {
    const listener = jest.fn();
    createConnectivity().subscribe(listener);
    const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

    emitState({ type: 'wifi', isConnected: true, details: { strength: 80 } });
    emitState({ type: 'wifi', isConnected: true, details: { strength: 60 } });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('lifecycle', () => {
  function subscribeToLifecycle(os) {
    Platform.OS = os;
    const listener = jest.fn();
    lifecycle.subscribe(listener);
    const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall;
    return { listener, emitState };
  }

  test('leaving and returning are each reported once', () => {
    const { listener, emitState } = subscribeToLifecycle('ios');

    ['inactive', 'active', 'inactive', 'background', 'active'].forEach(emitState);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test('a permission dialog on Android keeps the app in the foreground', async () => {
    const { listener, emitState } = subscribeToLifecycle('android');

    await runPermissionRequest(async () => emitState('background'));
    emitState('active');

    expect(listener).not.toHaveBeenCalled();
  });
});
