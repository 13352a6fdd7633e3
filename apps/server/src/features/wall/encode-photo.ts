import { PHOTO_LONG_EDGE_PX } from '@runclub/domain/wall';
import sharp, { type OutputInfo } from 'sharp';
import { InvalidInput } from '../../http/refusal';
import type { PhotoVariant } from './photo-files';

// No image is processed twice, so libvips' operation cache would only hold memory.
sharp.cache(false);

const PREVIEW_LONG_EDGE_PX = 800;
const MAX_MEGAPIXELS = 50;

/** Optimized and progressive coding each buffer the whole image, which raises the server's memory. */
const JPEG_OPTIONS = { quality: 82, optimiseCoding: false };

/** The leading bytes of JPEG, PNG and WebP, in hex. sharp would also parse SVG, GIF and TIFF. */
const SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

interface EncodedPhoto {
  width: number;
  height: number;
  variants: Record<PhotoVariant, Buffer>;
}

function refuseCorruptFile(): never {
  throw new InvalidInput({ file: 'This photo is damaged. Choose another one.' });
}

/** sharp writes no metadata unless asked, which removes the GPS position. */
function encodeJpeg(file: Buffer, longEdgePx: number): Promise<{ data: Buffer; info: OutputInfo }> {
  return sharp(file, { failOn: 'error' })
    .autoOrient()
    .resize(longEdgePx, longEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg(JPEG_OPTIONS)
    .toBuffer({ resolveWithObject: true })
    .catch(refuseCorruptFile);
}

/** Checks the format and the dimensions in the header, before any pixel is decoded. */
export async function encodePhoto(file: Buffer): Promise<EncodedPhoto> {
  if (!SIGNATURE_PATTERN.test(file.toString('hex', 0, 12))) {
    throw new InvalidInput({ file: 'Choose a JPEG, PNG or WebP photo' });
  }
  const header = await sharp(file, { limitInputPixels: false }).metadata().catch(refuseCorruptFile);
  if (header.width * header.height > MAX_MEGAPIXELS * 1e6) {
    throw new InvalidInput({ file: `Choose a photo of at most ${MAX_MEGAPIXELS} megapixels` });
  }

  const full = await encodeJpeg(file, PHOTO_LONG_EDGE_PX);
  const preview = await encodeJpeg(full.data, PREVIEW_LONG_EDGE_PX);
  const { width, height } = full.info;
  return { width, height, variants: { full: full.data, preview: preview.data } };
}
