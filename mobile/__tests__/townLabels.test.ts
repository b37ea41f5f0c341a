import { journeyLengthM } from '@amblekin/core/rules/journey';
import { frameFor, placeInFrame, stretchOf } from '@amblekin/core/rules/journeyMap';
import { journeyTemplates } from '../../server/src/journeys/templates';
import { townLabels } from '../src/components/groups/townLabels';

test.each([288, 358])(
  'on a map %d wide, no town on the way is named beside another’s dot',
  width => {
    const misplaced = journeyTemplates.flatMap(({ stops }) => {
      const frame = frameFor(stops, width, 180);
      const labels = townLabels(frame, stops, stretchOf(stops, 0, journeyLengthM(stops)), stops[0]);
      expect(labels.size).toBeGreaterThanOrEqual(3);
      const dots = stops.map(stop => placeInFrame(frame, stop));
      return stops.slice(1, -1).filter(({ order }) => {
        const label = labels.get(order);
        if (!label) return false;
        const [x, y] = [dots[order].x + label.x, dots[order].y + label.y];
        const distances = dots.map(dot => Math.hypot(dot.x - x, dot.y - y));
        return distances[order] > Math.min(...distances) + 5;
      });
    });
    expect(misplaced.map(stop => stop.name)).toEqual([]);
  },
);
