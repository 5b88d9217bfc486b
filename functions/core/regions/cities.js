import once from 'lodash/once.js';

import { CITY_ROWS } from './cityRows.js';

/** Capitals and large cities as regions, largest first. */
export const listCities = once(() =>
  CITY_ROWS.split(';').map((row) => {
    const [name, country, lat, lng] = row.split('|');
    return { kind: 'city', name, country, lat: Number(lat), lng: Number(lng) };
  }),
);
