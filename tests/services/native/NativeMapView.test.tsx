import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeMapView } from '../../../src/services/native/NativeMapView';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView' }));

const lyon = { lat: 45.76, lng: 4.84, latDelta: 1, lngDelta: 1 };
const porto = { lat: 41.15, lng: -8.61, latDelta: 1, lngDelta: 1 };
const nativePorto = { latitude: 41.15, longitude: -8.61, latitudeDelta: 1, longitudeDelta: 1 };
const animateToRegion = jest.fn();

const createMap = (props) => <NativeMapView accessibilityLabel="Map" region={lyon} {...props} />;

function renderReadyMap(props) {
  render(createMap(props), { createNodeMock: () => ({ animateToRegion }) });
  const map = screen.getByLabelText('Map');
  fireEvent(map, 'mapReady');
  animateToRegion.mockClear();
  return map;
}

test('moves when the values of the region change', () => {
  renderReadyMap();

  screen.rerender(createMap({ region: porto }));

  expect(animateToRegion.mock.lastCall[0]).toEqual(nativePorto);
});

test('stays where the user panned when an equal region is rendered', () => {
  fireEvent(renderReadyMap(), 'regionChangeComplete', nativePorto);

  screen.rerender(createMap({ region: { ...lyon } }));

  expect(animateToRegion).not.toHaveBeenCalled();
});

test('does not move when the visible region is passed back', () => {
  fireEvent(renderReadyMap(), 'regionChangeComplete', nativePorto);

  screen.rerender(createMap({ region: porto }));

  expect(animateToRegion).not.toHaveBeenCalled();
});

test('reports a positive span across the antimeridian', () => {
  const onRegionChange = jest.fn();
  const map = renderReadyMap({ onRegionChange });

  fireEvent(map, 'regionChangeComplete', { ...nativePorto, longitude: 180, longitudeDelta: -350 });

  expect(onRegionChange.mock.lastCall[0].lngDelta).toBe(10);
});

test.each([
  [[[{ lat: 41.15, lng: -8.61 }]], 'press'],
  [[], 'marker-press'],
])('reports the presses %j for the action %s', (expectedCalls, action) => {
  const onPress = jest.fn();

  fireEvent.press(renderReadyMap({ onPress }), {
    nativeEvent: { action, coordinate: nativePorto },
  });

  expect(onPress.mock.calls).toEqual(expectedCalls);
});
