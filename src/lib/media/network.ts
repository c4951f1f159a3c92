import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

/**
 * Calls `listener` when the device comes back online or moves to another kind of network.
 * `hasAddressChanged` means that existing sockets are dead, as after Wi-Fi to mobile data.
 */
export function subscribeToNetworkChanges(
  listener: (hasAddressChanged: boolean) => void,
): () => void {
  let wasOffline = false;
  let lastType: NetInfoStateType | null = null;

  return NetInfo.addEventListener(({ isConnected, type }) => {
    if (isConnected === false) wasOffline = true;
    if (!isConnected) return;

    const isKnownType = type !== NetInfoStateType.unknown;
    const hasAddressChanged = isKnownType && lastType !== null && type !== lastType;
    if (wasOffline || hasAddressChanged) listener(hasAddressChanged);
    wasOffline = false;
    if (isKnownType) lastType = type;
  });
}
