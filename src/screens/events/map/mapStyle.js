export const MAP_COLORS = {
  light: {
    ground: '#EEF0F6',
    water: '#BFD3F5',
    vegetation: '#D3E9D6',
    buildings: '#D6DAE8',
    rail: '#B4BACD',
    road: '#FFFFFF',
    majorRoad: '#FFE2C4',
    border: '#A3ADCF',
    graticule: 'rgba(27, 43, 91, 0.1)',
    label: '#3A4262',
  },
  dark: {
    ground: '#1D274E',
    water: '#0C1433',
    vegetation: '#1C3A44',
    buildings: '#2A3665',
    rail: '#46527F',
    road: '#38467D',
    majorRoad: '#4A5A9E',
    border: '#5468B4',
    graticule: 'rgba(170, 185, 255, 0.12)',
    label: '#F3F5FB',
  },
};

/** In drawing order. `fill` and `stroke` name a colour; a stroke is `meters` or `points` wide. */
export const LAYER_STYLES = [
  { name: 'countries', fill: 'ground', stroke: 'border', points: 0.8 },
  { name: 'graticule', stroke: 'graticule', points: 0.6 },
  { name: 'vegetation', fill: 'vegetation' },
  { name: 'water', fill: 'water' },
  { name: 'waterways', stroke: 'water', meters: 6 },
  { name: 'paths', stroke: 'road', meters: 2 },
  { name: 'buildings', fill: 'buildings' },
  { name: 'rail', stroke: 'rail', meters: 1.4 },
  { name: 'minorRoads', stroke: 'road', meters: 8 },
  { name: 'majorRoads', stroke: 'majorRoad', meters: 12 },
];
