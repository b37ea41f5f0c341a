/** A ready-made journey. It carries its own positions, since the town list lacks many trail villages. */
export interface Itinerary {
  id: string;
  title: string;
  region: string;
  towns: [name: string, lat: number, lon: number][];
}
