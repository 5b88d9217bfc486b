export const MAP_COLORS = {
  light: {
    ground: '#EEF0F6',
    water: '#BFD3F5',
    vegetation: '#D3E9D6',
    buildings: '#D6DAE8',
    rail: '#B4BACD',
    road: '#FFFFFF',
    majorRoad: '#FFE2C4',
    land0: '#F7F3E6',
    land1: '#E2F0E0',
    land2: '#F0ECF8',
    land3: '#FBEAE6',
    land4: '#E4F1F1',
    town: 'rgba(222, 150, 96, 0.3)',
    border: '#9CA8CF',
    label: '#3A4262',
    countryLabel: '#5A6285',
  },
  dark: {
    ground: '#1D274E',
    water: '#0C1433',
    vegetation: '#1C3A44',
    buildings: '#2A3665',
    rail: '#46527F',
    road: '#38467D',
    majorRoad: '#4A5A9E',
    land0: '#232F60',
    land1: '#1E3757',
    land2: '#2E2E62',
    land3: '#342C55',
    land4: '#1D274E',
    town: 'rgba(255, 205, 130, 0.24)',
    border: '#5468B4',
    label: '#F3F5FB',
    countryLabel: '#AAB3D0',
  },
};

const LAND_LAYERS = ['land0', 'land1', 'land2', 'land3', 'land4'];

/**
 * In drawing order. `fill` and `stroke` name a colour. A stroke is `points` wide on the screen, or
 * `units` wide on the map; a street map's unit is a meter.
 */
export const LAYER_STYLES = [
  ...LAND_LAYERS.map((name) => ({ name, fill: name, stroke: 'border', points: 0.9 })),
  { name: 'smallTowns', stroke: 'town', units: 10 },
  { name: 'mediumTowns', stroke: 'town', units: 18 },
  { name: 'largeTowns', stroke: 'town', units: 32 },
  { name: 'states', stroke: 'border', points: 0.5 },
  { name: 'rivers', stroke: 'water', points: 1.4 },
  { name: 'vegetation', fill: 'vegetation' },
  { name: 'water', fill: 'water' },
  { name: 'waterways', stroke: 'water', units: 6 },
  { name: 'paths', stroke: 'road', units: 2 },
  { name: 'buildings', fill: 'buildings' },
  { name: 'rail', stroke: 'rail', units: 1.4 },
  { name: 'minorRoads', stroke: 'road', units: 8 },
  { name: 'majorRoads', stroke: 'majorRoad', units: 12 },
];
