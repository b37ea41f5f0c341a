import type { GeoPoint } from '@amblekin/core/rules/geo';
import type * as Maps from 'react-native-maps';
import type { JourneyMapView } from '../map';

const coordinateOf = ({ lat, lon }: GeoPoint) => ({ latitude: lat, longitude: lon });

/** With no `provider`, the library shows the system's map, which needs no key. */
export const iosMap = ({ default: MapView, Marker, Polyline }: typeof Maps): JourneyMapView =>
  function SystemMap({ frame, lines, pins, isDark, movable }) {
    const region = {
      ...coordinateOf(frame.centre),
      latitudeDelta: frame.latSpan,
      longitudeDelta: frame.lonSpan,
    };
    return (
      <MapView
        style={{ width: frame.width, height: frame.height }}
        // A map that someone has moved must not jump back when the group advances.
        {...(movable ? { initialRegion: region } : { region })}
        mapType="mutedStandard"
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        showsPointsOfInterests={false}
        scrollEnabled={movable}
        zoomEnabled={movable}
        rotateEnabled={false}
        pitchEnabled={false}
      >
        {lines.map(line => (
          <Polyline
            key={line.key}
            coordinates={line.points.map(coordinateOf)}
            strokeColor={line.colour}
            strokeWidth={line.width}
            lineDashPattern={line.dashes}
            lineCap="round"
            lineJoin="round"
          />
        ))}
        {pins.map((pin, index) => (
          <Marker key={pin.key} coordinate={coordinateOf(pin.at)} zIndex={index}>
            {pin.view}
          </Marker>
        ))}
      </MapView>
    );
  };
