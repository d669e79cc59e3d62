import sharp from 'sharp';
import { Refusal } from '../../http/refusal';

const MAX_MEGABYTES = 15;
const MAX_MEGAPIXELS = 60;
const MAX_BYTES = MAX_MEGABYTES * 2 ** 20;
const STORED_EDGE_PIXELS = 1600;

/** Room for the largest photo as base64, with line breaks, and the fields beside it. */
export const SUBMISSION_BODY_LIMIT = Math.ceil(MAX_BYTES * 1.45);

// Checked before the decoder sees anything, so that its SVG, TIFF and HEIF readers never run.
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const DATA_URL_PREFIX = /^data:[\w/+.-]*;base64,/;

const badPhoto = (reason: string) => new Refusal(400, 'badPhoto', reason);
export const photoTooLarge = (limit = `${MAX_MEGABYTES} MB`) =>
  new Refusal(413, 'photoTooLarge', `The photo is larger than ${limit}. Send a smaller one.`);

function refuseDamaged(): never {
  throw badPhoto('The photo is damaged or was cut off. Take it again.');
}

/** Re-encodes an upload as an upright JPEG of bounded size, which drops all its metadata. */
export async function cleanPhoto(base64: string) {
  const upload = Buffer.from(base64.replace(DATA_URL_PREFIX, ''), 'base64');
  if (upload.length > MAX_BYTES) throw photoTooLarge();
  if (!JPEG_PNG_OR_WEBP.test(upload.toString('hex', 0, 12))) {
    throw badPhoto('That is not a photo in JPEG, PNG or WebP format.');
  }
  // Cameras write harmless irregularities that the default level, "warning", would refuse.
  const image = sharp(upload, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  const { width, height } = await image.metadata().catch(refuseDamaged);
  if (width * height > MAX_MEGAPIXELS * 1e6) throw photoTooLarge(`${MAX_MEGAPIXELS} megapixels`);
  return image
    .resize(STORED_EDGE_PIXELS, STORED_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseDamaged);
}
