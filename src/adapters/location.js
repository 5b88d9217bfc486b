import * as Location from 'expo-location';

const MAX_POSITION_AGE_MS = 30 * 60 * 1000;

export const location = {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,

  /** @returns {Promise<{ lat: number, lng: number }>} A position that is accurate enough to tell cities apart. */
  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
