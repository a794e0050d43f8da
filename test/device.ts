// Controls what the mocked native modules report about the phone.
import NetInfo from '@react-native-community/netinfo';
import * as Localization from 'expo-localization';
import * as Location from 'expo-location';

export function setSystemLocale({ languageTags = ['en-GB'], uses24hourClock = true } = {}) {
  Localization.getLocales.mockReturnValue(languageTags.map((languageTag) => ({ languageTag })));
  Localization.getCalendars.mockReturnValue([{ uses24hourClock }]);
}

export function setLocationPermission(granted) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
}

export function setDevicePosition({ lat, lon }) {
  setLocationPermission(true);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: lat, longitude: lon } });
}

/** Notifies the rendered app of a connectivity change. Call it inside `act`. */
export function emitConnectivity(isConnected) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener({ isConnected, isInternetReachable: isConnected });
}
