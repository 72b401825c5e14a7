import NetInfo from '@react-native-community/netinfo';

// The app checks its own server, so NetInfo must not poll a third party's.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
