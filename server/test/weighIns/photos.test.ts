import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { readWeighInPhoto, submitWeighIn } from '../../src/features/weighIns/endpoints';
import { byId, newCompetitor } from '../support/competitors';
import { weighInOf } from '../support/gyms';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.close);

const MEGABYTE = 2 ** 20;
const plain = (width: number, height: number, background = 'blue') =>
  sharp({ create: { width, height, channels: 3, background } });
const noisy = () =>
  sharp({
    create: {
      width: 400,
      height: 300,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', mean: 128, sigma: 40 },
    },
  });
const paddedTo = (photo: Buffer, size: number) => Buffer.concat([photo], size);

async function stored(photo: Buffer | string) {
  const athlete = await newCompetitor(server);
  const photoBase64 = typeof photo === 'string' ? photo : photo.toString('base64');
  const body = { ...(await weighInOf(athlete)), photoBase64 };
  const weighIn = await athlete.call(submitWeighIn, { body });
  const answer = await athlete.send(readWeighInPhoto, byId(weighIn));
  expect(answer.headers['cache-control']).toBe('no-store');
  return Buffer.from(answer.json<{ jpegBase64: string }>().jpegBase64, 'base64');
}

describe('a photo', () => {
  it.each(['jpeg', 'png', 'webp'] as const)(
    'sent as %s with a rotation and a location comes out upright with no metadata',
    async (format) => {
      // The sensor's left half is red, which orientation 6 turns to the top.
      const redHalf = { input: await plain(200, 200, 'red').png().toBuffer(), left: 0, top: 0 };
      const upload = await plain(400, 200)
        .composite([redHalf])
        .withExif({ IFD0: { Artist: 'Ana Lima' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
        .withMetadata({ orientation: 6 })
        .toFormat(format)
        .toBuffer();
      expect((await sharp(upload).metadata()).exif?.includes('Ana Lima')).toBe(true);

      const photo = await stored(upload);
      const { exif, icc, xmp, iptc, orientation, ...shape } = await sharp(photo).metadata();
      expect(shape).toMatchObject({ format: 'jpeg', width: 200, height: 400 });
      expect([exif, icc, xmp, iptc, orientation].filter(Boolean)).toEqual([]);
      const topRight = { left: 190, top: 10, width: 1, height: 1 };
      const [red, , blue] = await sharp(photo).extract(topRight).raw().toBuffer();
      expect(red).toBeGreaterThan(200);
      expect(blue).toBeLessThan(50);
    },
  );

  it('of 48 megapixels is scaled down', async () => {
    const photo = await stored(await plain(8000, 6000).jpeg().toBuffer());
    expect(await sharp(photo).metadata()).toMatchObject({ width: 1600, height: 1200 });
  });

  it('of exactly 15 MB is taken, without what follows the picture', async () => {
    const photo = await stored(paddedTo(await noisy().jpeg().toBuffer(), 15 * MEGABYTE));
    expect(photo.length).toBeLessThan(MEGABYTE);
  });

  it('may come as a data URL with line breaks', async () => {
    const lines = (await noisy().png().toBuffer()).toString('base64').replace(/.{76}/g, '$&\r\n');
    const photo = await stored(`data:image/png;base64,${lines}`);
    expect(await sharp(photo).metadata()).toMatchObject({ width: 400, height: 300 });
  });
});

describe('a refused photo leaves the code unspent', () => {
  const cutOff = (format: 'jpeg' | 'png' | 'webp') => async () => {
    const whole = await noisy().toFormat(format).toBuffer();
    return whole.subarray(0, whole.length * 0.7);
  };
  const ofSize = (size: number) => async () => paddedTo(await noisy().jpeg().toBuffer(), size);
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const notAPhoto = /not a photo in JPEG, PNG or WebP/;

  it.each<[string, () => Promise<Buffer> | Buffer, number, RegExp]>([
    ['nothing', () => Buffer.alloc(0), 400, notAPhoto],
    ['text', () => Buffer.from('78.4 kg, honest'), 400, notAPhoto],
    ['an SVG', () => Buffer.from(svg), 400, notAPhoto],
    ['a TIFF', () => noisy().tiff().toBuffer(), 400, notAPhoto],
    ['the first bytes of a JPEG', () => Buffer.from('ffd8ffe0', 'hex'), 400, /cut off/],
    ['a cut-off JPEG', cutOff('jpeg'), 400, /cut off/],
    ['a cut-off PNG', cutOff('png'), 400, /cut off/],
    ['a cut-off WebP', cutOff('webp'), 400, /cut off/],
    ['one byte over 15 MB', ofSize(15 * MEGABYTE + 1), 413, /larger than 15 MB/],
    ['20 MB', ofSize(20 * MEGABYTE), 413, /larger than 15 MB/],
    ['over 60 megapixels', () => plain(8000, 7501).jpeg().toBuffer(), 413, /60 megapixels/],
  ])('%s', async (_, make, status, reason) => {
    const athlete = await newCompetitor(server);
    const body = await weighInOf(athlete);
    const photoBase64 = (await make()).toString('base64');
    expect(await athlete.refusal(submitWeighIn, { body: { ...body, photoBase64 } })).toMatchObject({
      status,
      reason: expect.stringMatching(reason),
    });
    expect((await athlete.call(submitWeighIn, { body })).state).toBe('submitted');
  });
});
