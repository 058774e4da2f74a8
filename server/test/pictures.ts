import sharp from 'sharp';

export const aPicture = (width = 120, height = 80) =>
  sharp({ create: { width, height, channels: 3, background: '#96D2D3' } });

export const aJpeg = (width, height) => aPicture(width, height).jpeg().toBuffer();

export const aGeotaggedJpeg = () =>
  aPicture()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 12/1' } })
    .jpeg()
    .toBuffer();
