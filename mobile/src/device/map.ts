import type { GeoPoint } from '@amblekin/core/rules/geo';
import type { MapFrame } from '@amblekin/core/rules/journeyMap';
import type { ComponentType, ReactNode } from 'react';

/** A map that only shows what it is given. It is never told where its user is. */
export type JourneyMapView = ComponentType<{
  frame: MapFrame;
  /** None crosses the date line. `dashes` alternates drawn and empty lengths. */
  lines: { key: string; points: GeoPoint[]; colour: string; width: number; dashes?: number[] }[];
  /** Each view is centred on its point, the last on top. */
  pins: { key: string; at: GeoPoint; view: ReactNode }[];
  isDark: boolean;
  /** Whether it can be dragged and pinched. */
  movable: boolean;
}>;
