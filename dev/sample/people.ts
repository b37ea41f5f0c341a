export interface SampleProfile {
  name: string;
  timeZone: string;
  home: { lat: number; lon: number };
  usualSteps: number;
}

const portland = { timeZone: 'America/Los_Angeles', home: { lat: 45.523, lon: -122.676 } };
const eugene = { timeZone: 'America/Los_Angeles', home: { lat: 44.052, lon: -123.087 } };
const chicago = { timeZone: 'America/Chicago', home: { lat: 41.88, lon: -87.63 } };
const leeds = { timeZone: 'Europe/London', home: { lat: 53.8, lon: -1.549 } };
const kyoto = { timeZone: 'Asia/Tokyo', home: { lat: 35.012, lon: 135.768 } };
const valencia = { timeZone: 'Europe/Madrid', home: { lat: 39.47, lon: -0.376 } };

export const loginProfile = (name: string): SampleProfile => ({
  name,
  ...portland,
  usualSteps: 7000,
});

/** Friends of both test logins. */
export const sampleFriends: SampleProfile[] = [
  { name: 'Noor', ...leeds, usualSteps: 10500 },
  { name: 'Dad', ...chicago, usualSteps: 7200 },
  { name: 'Mateo', ...valencia, usualSteps: 6100 },
  { name: 'Hana', ...kyoto, usualSteps: 8400 },
];

const towns = [portland, portland, portland, eugene, chicago, leeds, portland, valencia];

export const sampleStrangers: SampleProfile[] =
  'Priya Ingrid Tomás Wen Abebe Marguerite Jo Kalani Oskar Lucía Femi Anouk Ravi Siobhán Yusuf Greta Dmitri Aiko Callum Zanele'
    .split(' ')
    .map((name, index) => ({
      name,
      ...(towns[index % towns.length] ?? portland),
      usualSteps: 3500 + ((index * 2731) % 13000),
    }));
