import type { GeoPoint } from '@amblekin/core/rules/geo';
import { geoMercator, geoPath } from 'd3-geo';
import { useEffect, useMemo, useState } from 'react';
import type { JourneyMapView } from '../../../mobile/src/device/map';
import type * as Outlines from './outlines';

const day = { water: '#CFE9F0', land: '#F0F1E7', border: '#C4C6B8' };
const night = { water: '#10293A', land: '#2A3238', border: '#4A555D' };

const position = ({ lat, lon }: GeoPoint): [number, number] => [lon, lat];

/** Stands in for the system map, with Natural Earth's outlines. It cannot be dragged. */
export const OutlineMap: JourneyMapView = ({ frame, lines, pins, isDark }) => {
  const [outlines, setOutlines] = useState<typeof Outlines>();
  useEffect(() => void import('./outlines').then(setOutlines, () => {}), []);

  const { width, height } = frame;
  const { project, draw, ground } = useMemo(() => {
    const project = geoMercator()
      .rotate([-frame.centre.lon, 0])
      .center([0, frame.centre.lat])
      .scale((frame.width * 180) / (frame.lonSpan * Math.PI))
      .translate([frame.width / 2, frame.height / 2])
      .clipExtent([
        [-10, -10],
        [frame.width + 10, frame.height + 10],
      ]);
    const draw = geoPath(project);
    const [land, lakes, rivers, borders] = (outlines?.layers ?? []).map(layer => draw(layer) ?? '');
    return { project, draw, ground: { land, lakes, rivers, borders } };
  }, [frame, outlines]);
  const tones = isDark ? night : day;

  return (
    <div style={{ position: 'relative', width, height, overflow: 'hidden' }}>
      <svg width={width} height={height} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <rect width={width} height={height} fill={outlines ? tones.water : tones.land} />
        <path d={ground.land} fill={tones.land} />
        <path d={ground.lakes} fill={tones.water} />
        <path d={ground.rivers} stroke={tones.water} strokeWidth={1.5} />
        <path d={ground.borders} stroke={tones.border} />
        {lines.map(line => (
          <path
            key={line.key}
            d={draw({ type: 'LineString', coordinates: line.points.map(position) }) ?? ''}
            stroke={line.colour}
            strokeWidth={line.width}
            strokeDasharray={line.dashes?.join(' ')}
          />
        ))}
      </svg>
      {pins.map(({ key, at, view }) => {
        const [left, top] = project(position(at)) ?? [];
        return (
          <div key={key} style={{ position: 'absolute', left, top, translate: '-50% -50%' }}>
            {view}
          </div>
        );
      })}
    </div>
  );
};
