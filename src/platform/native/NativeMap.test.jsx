import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';

import {NativeMap} from './NativeMap';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const {useImperativeHandle} = require('react');
  const {View} = require('react-native');
  function MapView({ref, ...props}) {
    useImperativeHandle(ref, () => ({animateToRegion: mockAnimateToRegion}));
    return <View testID="map" {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: props => <View testID="marker" {...props} />,
    PROVIDER_GOOGLE: 'google',
  };
});

// At latitude 60, a degree of longitude is half as long as one of latitude.
const AREA = {lat: 60, lng: 10, radiusKm: 5.56};
const REGION = {
  latitude: 60,
  longitude: 10,
  latitudeDelta: 0.3,
  longitudeDelta: 0.2,
};
const MARKER = {id: 'pin', lat: 60, lng: 10, label: 'Pin', content: null};
const COORDINATE = {latitude: 60.1, longitude: 10.2};

function renderMap(props) {
  render(<NativeMap initialArea={AREA} markers={[]} {...props} />);
  return screen.getByTestId('map');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows initialArea on the Google provider', () => {
  expect(renderMap().props).toMatchObject({
    provider: 'google',
    initialRegion: {
      latitude: 60,
      longitude: 10,
      latitudeDelta: expect.closeTo(0.1),
      longitudeDelta: expect.closeTo(0.2),
    },
  });
});

it.each([0.2, -359.8])(
  'reports the area after a gesture, for longitudeDelta %d',
  longitudeDelta => {
    const onUserMove = jest.fn();

    fireEvent(
      renderMap({onUserMove}),
      'regionChangeComplete',
      {...REGION, longitudeDelta},
      {isGesture: true},
    );

    expect(onUserMove).toHaveBeenCalledWith({
      ...AREA,
      radiusKm: expect.closeTo(5.56),
    });
  },
);

it('does not report its own camera movement', () => {
  const onUserMove = jest.fn();

  fireEvent(renderMap({onUserMove}), 'regionChangeComplete', REGION, {
    isGesture: false,
  });

  expect(onUserMove).not.toHaveBeenCalled();
});

it('defers showArea until the map is ready', () => {
  const ref = createRef();
  const map = renderMap({ref});

  ref.current.showArea({...AREA, lat: 50});
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
  fireEvent(map, 'mapReady');

  expect(mockAnimateToRegion.mock.lastCall[0].latitude).toBe(50);
});

it('reports a press on the map, but not on a marker', () => {
  const onPress = jest.fn();
  const map = renderMap({onPress});

  fireEvent.press(map, {
    nativeEvent: {action: 'marker-press', coordinate: COORDINATE},
  });
  fireEvent.press(map, {
    nativeEvent: {action: 'press', coordinate: COORDINATE},
  });

  expect(onPress.mock.calls).toEqual([[{lat: 60.1, lng: 10.2}]]);
});

it('reports the position of a dragged marker', () => {
  const onDragEnd = jest.fn();
  renderMap({markers: [{...MARKER, onDragEnd}]});

  fireEvent(screen.getByTestId('marker'), 'dragEnd', {
    nativeEvent: {coordinate: COORDINATE},
  });

  expect(onDragEnd).toHaveBeenCalledWith({lat: 60.1, lng: 10.2});
});

it('tracks the view of a marker only after a change', () => {
  renderMap({markers: [MARKER]});
  act(() => jest.runAllTimers());
  expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', false);

  screen.rerender(
    <NativeMap initialArea={AREA} markers={[{...MARKER, isSelected: true}]} />,
  );

  expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', true);
});
