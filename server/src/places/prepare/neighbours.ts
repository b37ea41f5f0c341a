import type { GeoPoint } from '@amblekin/core/rules/geo';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

export function kdTreeOf(points: GeoPoint[]) {
  const tree = new KDBush(points.length, 16, Float32Array);
  for (const { lon, lat } of points) tree.add(lon, lat);
  return tree.finish();
}

export function neighboursAmong<Item extends GeoPoint>(items: Item[]) {
  const tree = kdTreeOf(items);
  const item = (id: number) => items[id]!;
  return {
    /** Nearest first. */
    within: ({ lon, lat }: GeoPoint, km: number) => around(tree, lon, lat, Infinity, km).map(item),
    /** Walks the whole tree if nothing is wanted. */
    nearest: ({ lon, lat }: GeoPoint, isWanted: (item: Item) => boolean) =>
      around(tree, lon, lat, 1, Infinity, id => isWanted(item(id))).map(item)[0],
  };
}
