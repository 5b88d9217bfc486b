function formatCoordinate(degrees, positivePrefix, negativePrefix) {
  return `${degrees < 0 ? negativePrefix : positivePrefix}${Math.round(Math.abs(degrees) * 1e4)}`;
}

/**
 * The file name of a venue's street map, such as `n501115_e86450`. It has no sign or point,
 * because Android removes both from resource names.
 */
export function getVenueKey({ lat, lng }) {
  return `${formatCoordinate(lat, 'n', 's')}_${formatCoordinate(lng, 'e', 'w')}`;
}
