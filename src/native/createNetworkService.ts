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
    subscribe: listener => NetInfo.addEventListener(state => listener(isStateConnected(state))),
  };
};
