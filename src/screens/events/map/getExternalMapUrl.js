import { hasCoordinates } from '@metwell/core/events/globeEvents';
import { Platform } from 'react-native';

/** A URL for the device's maps app: the venue's position, or a search if that is not exact. */
export function getExternalMapUrl(event) {
  const { lat, lng } = event;
  const query = encodeURIComponent(
    [event.venueName, event.city, event.country].filter(Boolean).join(', '),
  );
  if (event.isApproximate || !hasCoordinates(event)) {
    return Platform.select({
      ios: `https://maps.apple.com/?q=${query}`,
      android: `geo:0,0?q=${query}`,
      default: `https://www.openstreetmap.org/search?query=${query}`,
    });
  }
  return Platform.select({
    ios: `https://maps.apple.com/?ll=${lat},${lng}&q=${query}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}`,
    default: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=16/${lat}/${lng}`,
  });
}
