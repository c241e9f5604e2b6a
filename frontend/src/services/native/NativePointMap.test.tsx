import { render, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-maps';
import { NativePointMap } from './NativePointMap';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker', Circle: 'Circle' }));

const CLOCK_IN = { title: 'In', color: 'green', latitude: 39.5, longitude: -84.5, accuracyM: 12 };
const CLOCK_OUT = { title: 'Out', color: 'red', latitude: 40, longitude: -84.25, accuracyM: null };

it('centers a single marker at street scale', () => {
  render(<NativePointMap markers={[CLOCK_IN]} style={null} />);

  expect(screen.root.props.region).toEqual({
    latitude: 39.5,
    longitude: -84.5,
    latitudeDelta: 0.004,
    longitudeDelta: 0.004,
  });
});

it('fits distant markers with a margin', () => {
  render(<NativePointMap markers={[CLOCK_IN, CLOCK_OUT]} style={null} />);

  expect(screen.root.props.region).toEqual({
    latitude: 39.75,
    longitude: -84.375,
    latitudeDelta: 1,
    longitudeDelta: 0.5,
  });
});

it('draws an accuracy circle only where the accuracy is known', () => {
  render(<NativePointMap markers={[CLOCK_IN, CLOCK_OUT]} style={null} />);

  expect(screen.UNSAFE_getAllByType(Circle).map((circle) => circle.props.radius)).toEqual([12]);
});
