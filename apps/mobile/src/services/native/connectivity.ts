import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { ConnectionState, Connectivity } from '../device';

// isInternetReachable is never read: on iOS it is always false without the reachability check.
function toConnectionState(state: NetInfoState): ConnectionState {
  return {
    // null means unknown, and then a request is worth attempting.
    isConnected: state.isConnected !== false,
    isUnmeteredWifi: state.type === 'wifi' && state.details?.isConnectionExpensive === false,
  };
}

export function createConnectivity(): Connectivity {
  // The default reachability check requests a Google server every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    getState: async () => toConnectionState(await NetInfo.fetch()),

    subscribe(listener) {
      let previousState: ConnectionState | undefined;
      // The library also reports changes of details such as signal strength.
      return NetInfo.addEventListener((netInfoState) => {
        const state = toConnectionState(netInfoState);
        const isUnchanged =
          state.isConnected === previousState?.isConnected &&
          state.isUnmeteredWifi === previousState.isUnmeteredWifi;
        previousState = state;
        if (!isUnchanged) listener(state);
      });
    },
  };
}
