import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { iosMap } from '../src/device/ios/map';

const part = testID => props => <View testID={testID} {...props} />;
const SystemMap = iosMap({ default: part('map'), Polyline: part('line'), Marker: part('pin') });

const [burgos, leon] = [
  { lat: 42.34, lon: -3.7 },
  { lat: 42.6, lon: -5.57 },
];
const journey = {
  frame: { centre: burgos, latSpan: 2, lonSpan: 6, width: 358, height: 180 },
  lines: [{ key: 'ahead', points: [burgos, leon], colour: '#666666', width: 3, dashes: [1, 6] }],
  pins: [
    { key: 'town', at: leon, view: <Text>León</Text> },
    { key: 'here', at: burgos, view: <Text>Here</Text> },
  ],
};
const region = { latitude: 42.34, longitude: -3.7, latitudeDelta: 2, longitudeDelta: 6 };

test('the system map shows the lines and pins, in the app’s own appearance, and never the user', () => {
  render(<SystemMap {...journey} isDark movable={false} />);
  const map = screen.getByTestId('map').props;
  expect(map).toMatchObject({ region, userInterfaceStyle: 'dark', scrollEnabled: false });
  expect([map.provider, map.showsUserLocation]).toEqual([undefined, undefined]);
  expect(screen.getByTestId('line').props).toMatchObject({
    coordinates: [
      { latitude: 42.34, longitude: -3.7 },
      { latitude: 42.6, longitude: -5.57 },
    ],
    strokeColor: '#666666',
    lineDashPattern: [1, 6],
  });
  const [town, here] = screen.getAllByTestId('pin');
  expect(town).toHaveTextContent('León');
  expect(town.props.coordinate).toEqual({ latitude: 42.6, longitude: -5.57 });
  expect(here.props.zIndex).toBeGreaterThan(town.props.zIndex);
});

test('a movable map is framed once, and then left where its user puts it', () => {
  render(<SystemMap {...journey} isDark={false} movable />);
  const map = screen.getByTestId('map').props;
  expect(map).toMatchObject({ initialRegion: region, scrollEnabled: true, zoomEnabled: true });
  expect(map.region).toBeUndefined();
});
