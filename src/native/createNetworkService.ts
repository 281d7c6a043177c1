import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkService } from '../shared/services/AppServices';

// An unknown state (null) counts as connected, so that the request itself decides.
const isStateConnected = (state: NetInfoState) => state.isConnected !== false;

export const createNetworkService = (): NetworkService => {
  // The reachability probe polls a Google address. It starts at the first fetch or subscription.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // fetch() returns a cached state, which is stale after a change in the background on iOS.
    isConnected: async () => isStateConnected(await NetInfo.refresh()),
    // NetInfo also emits at each refresh() and when the signal strength changes. Each event would
    // repeat a failed catalog download.
    subscribe(listener) {
      let wasConnected: boolean | undefined;
      return NetInfo.addEventListener(state => {
        if (isStateConnected(state) !== wasConnected) {
          wasConnected = isStateConnected(state);
          listener(wasConnected);
        }
      });
    },
  };
};
