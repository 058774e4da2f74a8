import ExifReader from 'exifreader';

/** A photo's tags as a phone's picker gives them, or null if it has none that can be read. */
export async function exifOf(photo: Uint8Array) {
  try {
    const { exif = {} } = await ExifReader.load(new Uint8Array(photo).buffer, {
      expanded: true,
      async: true,
    });
    const tags = Object.entries(exif as Record<string, { description?: string }>);
    return Object.fromEntries(tags.map(([name, tag]) => [name, tag.description]));
  } catch {
    return null;
  }
}
