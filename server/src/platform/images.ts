import { LIMITS } from '@bunkbell/core/common/limits';
import { BadInputError, TooLargeError } from './errors';

const RASTER_LOADERS = ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`);

// Imported on first use, which keeps libvips out of the memory of a process that handles no photo.
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: RASTER_LOADERS });
  return sharp;
}

/** Re-encodes a photo as an upright JPEG within `maxPixels` a side. All metadata, including location, is dropped. */
export async function resizePhoto(bytes: Buffer, maxPixels: number, fit: 'cover' | 'inside'): Promise<Buffer> {
  const sharp = await loadSharp();
  try {
    return await sharp(bytes, { limitInputPixels: LIMITS.photoPixels, autoOrient: true })
      .resize(maxPixels, maxPixels, { fit, withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch (error) {
    if ((error as Error).message.includes('pixel limit')) {
      throw new TooLargeError(`The photo is over the limit of ${LIMITS.photoPixels / 1e6} megapixels.`);
    }
    throw new BadInputError('That file isn’t a photo we can read. Choose a JPEG, PNG or WebP.', 'file');
  }
}
