import { LIMITS } from '@bunkbell/core/common/limits';
import type { Sharp } from 'sharp';
import { once } from 'es-toolkit';
import { BadInputError, TooLargeError } from './errors';

const FULL_SIZE_JPEG_QUALITY = 92;
const RASTER_LOADERS = ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`);

// Imported on first use, which keeps libvips out of the memory of a process that handles no photo.
const loadSharp = once(async () => {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: RASTER_LOADERS });
  return sharp;
});

async function transformPhoto(bytes: Buffer, transform: (photo: Sharp) => Promise<Buffer>): Promise<Buffer> {
  const sharp = await loadSharp();
  try {
    return await transform(sharp(bytes, { limitInputPixels: LIMITS.photoPixels, autoOrient: true }));
  } catch (error) {
    if ((error as Error).message.includes('pixel limit')) {
      throw new TooLargeError(`The photo is over the limit of ${LIMITS.photoPixels / 1e6} megapixels.`);
    }
    throw new BadInputError('That file isn’t a photo we can read. Choose a JPEG, PNG or WebP.', 'file');
  }
}

/** Re-encodes a photo as an upright JPEG within `maxPixels` a side. All metadata, including location, is dropped. */
export function resizePhoto(bytes: Buffer, maxPixels: number, fit: 'cover' | 'inside'): Promise<Buffer> {
  return transformPhoto(bytes, (photo) =>
    photo
      .resize(maxPixels, maxPixels, { fit, withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer(),
  );
}

/** Re-encodes a photo at its own size and format without metadata. One that has none is returned unchanged. */
export function stripPhotoMetadata(bytes: Buffer): Promise<Buffer> {
  return transformPhoto(bytes, async (photo) => {
    const { exif, xmp, iptc, comments } = await photo.metadata();
    if (!(exif ?? xmp ?? iptc ?? comments)) return bytes;
    return photo.keepIccProfile().jpeg({ quality: FULL_SIZE_JPEG_QUALITY, force: false }).toBuffer();
  });
}
