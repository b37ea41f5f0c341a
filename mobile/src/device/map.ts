import type { GeoPoint } from '@amblekin/core/rules/geo';
import type { ComponentType } from 'react';

export type JourneyMapView = ComponentType<{ stops: GeoPoint[] }>;
