import type * as Maps from 'react-native-maps';
import type { JourneyMapView } from '../map';

export const iosMap =
  (_maps: typeof Maps): JourneyMapView =>
  () =>
    null;
