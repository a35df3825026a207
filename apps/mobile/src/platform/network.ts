import type { Network } from '@convoy/client';
import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise poll a Google address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  watch: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
