import { PICTURE } from '@plumlet/core/share/memoryPicture';
import { PixelRatio } from 'react-native';

const PIXELS_WIDE = 1200;

/** From the picture's units to points, so that every phone draws it with as many pixels. */
export const points = (units: number) => (units * PIXELS_WIDE) / PICTURE.width / PixelRatio.get();
