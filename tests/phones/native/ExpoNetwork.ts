import { emitNative, phoneState } from '../support/phone';

type ConnectionType = 'WIFI' | 'CELLULAR' | 'UNKNOWN' | 'NONE';

// As on a network that blocks Android's probe of Google, the internet never counts as reachable.
const stateOf = (type: ConnectionType) => ({
  type,
  isConnected: type !== 'NONE' && type !== 'UNKNOWN',
  isInternetReachable: false,
});

export const connection = phoneState(() => stateOf('WIFI'));

export function setConnection(type: ConnectionType) {
  emitNative('ExpoNetwork', 'onNetworkStateChanged', Object.assign(connection, stateOf(type)));
}

export default { getNetworkStateAsync: async () => ({ ...connection }) };
