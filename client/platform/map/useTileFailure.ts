import { useNetworkState } from 'expo-network';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

const TILE_TIMEOUT_MS = 8000;

/**
 * Calls `onFailure` when tiles cannot load. Neither map reports that: Google Maps withholds
 * `onMapLoaded`, and Apple Maps never sends it, so there the network state decides.
 */
export function useTileFailure(hasLoadedTiles: boolean, onFailure: () => void): void {
  const { isConnected } = useNetworkState();
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    if (Platform.OS === 'ios' && isConnected === false) reportFailure();
  }, [isConnected]);

  useEffect(() => {
    if (Platform.OS !== 'android' || hasLoadedTiles) return;
    const timer = setTimeout(() => reportFailure(), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasLoadedTiles]);
}
