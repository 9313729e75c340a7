import { fireEvent, render, screen } from '@testing-library/react-native';
import { useNetworkState } from 'expo-network';
import { Platform } from 'react-native';
import { DarkThemeWrapper } from '@dev/testing/native/DarkThemeWrapper';
import { DeviceTileMap } from './DeviceTileMap';

jest.mock('expo-network', () => ({ useNetworkState: jest.fn() }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'MapCircle',
  Marker: 'MapMarker',
  Polyline: 'MapPolyline',
}));
jest.useFakeTimers();

const CENTER = { lat: 52.5, lon: 13.4 };
const NATIVE_CENTER = { latitude: 52.5, longitude: 13.4 };
const REGION = { ...CENTER, latDelta: 0.02, lonDelta: 0.03 };
const animateToRegion = jest.fn();

function renderMap(overrides = {}) {
  const props = {
    region: REGION,
    polylines: [],
    markers: [],
    isInteractive: true,
    onPress: jest.fn(),
    onTilesUnavailable: jest.fn(),
    ...overrides,
  };
  render(<DeviceTileMap {...props} />, {
    wrapper: DarkThemeWrapper,
    createNodeMock: () => ({ animateToRegion }),
  });
  fireEvent(getMapView(), 'mapReady');
  animateToRegion.mockClear();
  return props;
}

function getMapView() {
  return screen.UNSAFE_getByType('MapView');
}

beforeEach(() => {
  useNetworkState.mockReturnValue({ type: 'WIFI', isConnected: true, isInternetReachable: true });
});

it('uses the dark style in the dark theme', () => {
  renderMap();

  expect(getMapView()).toHaveProp('userInterfaceStyle', 'dark');
});

it.each(['endpoint', 'distance', 'pin', 'secondaryPin'])(
  'shows the label of a marker of kind %s',
  (kind) => {
    renderMap({ markers: [{ key: 'marker', coordinate: CENTER, kind, label: 'S' }] });

    expect(screen.getByText('S')).toBeOnTheScreen();
  },
);

it('omits a polyline that has one point', () => {
  renderMap({ polylines: [[CENTER], [CENTER, CENTER]] });

  expect(screen.UNSAFE_getAllByType('MapPolyline')).toHaveLength(1);
});

it('draws the radius circle', () => {
  renderMap({ circle: { center: CENTER, radiusM: 150 } });

  expect(screen.UNSAFE_getByType('MapCircle').props).toMatchObject({
    center: NATIVE_CENTER,
    radius: 150,
  });
});

it('wraps a region centre beyond the antimeridian', () => {
  renderMap({ region: { ...REGION, lon: 180.5 } });

  expect(getMapView().props.initialRegion.longitude).toBe(-179.5);
});

it('lets touches pass through when it is not interactive', () => {
  renderMap({ isInteractive: false });

  expect(screen.root).toHaveProp('pointerEvents', 'none');
});

it.each(['press', 'poiClick'])('reports the coordinate of a %s event', (eventName) => {
  const { onPress } = renderMap();

  fireEvent(getMapView(), eventName, {
    nativeEvent: { coordinate: NATIVE_CENTER, position: { x: 1, y: 1 } },
  });

  expect(onPress).toHaveBeenCalledWith(CENTER);
});

it('moves to a changed region', () => {
  const props = renderMap();

  screen.rerender(<DeviceTileMap {...props} region={{ ...REGION, lat: 48 }} />);

  expect(animateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 48 });
});

it('keeps the camera when the region is equal', () => {
  const props = renderMap();

  screen.rerender(<DeviceTileMap {...props} region={{ ...REGION }} />);

  expect(animateToRegion).not.toHaveBeenCalled();
});

describe('onTilesUnavailable', () => {
  it('is called on Android only, when no tiles load before the timeout', () => {
    const { onTilesUnavailable } = renderMap();

    jest.advanceTimersByTime(8000);

    expect(onTilesUnavailable).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
  });

  it('is called at once on iOS only, when the device is offline', () => {
    useNetworkState.mockReturnValue({
      type: 'NONE',
      isConnected: false,
      isInternetReachable: false,
    });

    const { onTilesUnavailable } = renderMap();

    expect(onTilesUnavailable).toHaveBeenCalledTimes(Platform.select({ android: 0, ios: 1 }));
  });

  it('is not called after the tiles load', () => {
    const { onTilesUnavailable } = renderMap();

    fireEvent(getMapView(), 'mapLoaded');
    jest.advanceTimersByTime(8000);

    expect(onTilesUnavailable).not.toHaveBeenCalled();
  });
});
