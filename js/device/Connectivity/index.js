import NetInfo from '@react-native-community/netinfo';

// The default reachability probe calls an outside host.
NetInfo.configure({reachabilityShouldRun: () => false});

// An unknown state (null) is worth a try.
export const isOnline = async () => (await NetInfo.refresh()).isConnected !== false;
