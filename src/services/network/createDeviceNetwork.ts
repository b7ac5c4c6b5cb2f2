import NetInfo from '@react-native-community/netinfo';
import type { Network } from './Network';

export function createDeviceNetwork(): Network {
    // By default NetInfo polls a third party's server to test reachability.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return {
        subscribeToConnectivity: (listener) =>
            NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    };
}
