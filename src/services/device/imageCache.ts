import { Image } from 'expo-image';
import { Platform } from 'react-native';

/** About fifty thumbnails, once decoded. */
const MAX_BYTES_IN_MEMORY = 100_000_000;

/** iOS would keep every decoded picture until memory ran short. Android has a limit of its own. */
export function capImageCache() {
  if (Platform.OS === 'ios') Image.configureCache({ maxMemoryCost: MAX_BYTES_IN_MEMORY });
}
