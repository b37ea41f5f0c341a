import { inTurn } from '@amblekin/core/rules/inTurn';
import type * as Geolocation from 'react-native-geolocation-service';
import type { Spec } from '../../../specs/NativeAmblekinLocation';
import type { Fix, LocationAccess, Locator } from '../location';

type Library = Pick<
  typeof Geolocation,
  'requestAuthorization' | 'getCurrentPosition' | 'watchPosition' | 'clearWatch'
>;

const FIX_WITHIN_MS = 20_000;
const everyFix = { accuracy: { ios: 'best' }, distanceFilter: 0 } as const;

const fixOf = ({ coords, timestamp }: Geolocation.GeoPosition): Fix => ({
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM: coords.accuracy,
  t: Math.round(timestamp),
});

export function iosLocation(library: Library, native: Spec): Locator {
  const access = () => native.access() as Promise<LocationAccess>;
  // The library remembers one request at a time, and would never answer an earlier one.
  const turn = inTurn();
  return {
    access,
    requestAccess: purpose =>
      turn(async () => {
        if ((await access()) === 'unasked') await library.requestAuthorization('whenInUse');
        if ((await access()) === 'approximate') await native.requestPrecision(purpose);
        return access();
      }),
    currentFix: () =>
      new Promise(resolve =>
        library.getCurrentPosition(
          position => resolve(fixOf(position)),
          () => resolve(null),
          { ...everyFix, maximumAge: 0, timeout: FIX_WITHIN_MS },
        ),
      ),
    watch(onFix) {
      // An error only means no fix for now; the watch goes on.
      const watchId = library.watchPosition(
        position => onFix(fixOf(position)),
        () => {},
        { ...everyFix, showsBackgroundLocationIndicator: true },
      );
      return () => library.clearWatch(watchId);
    },
  };
}
