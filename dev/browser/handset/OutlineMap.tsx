import type { JourneyMapView } from '../../../mobile/src/device/map';

export const OutlineMap: JourneyMapView = () => null;
