import sharp from 'sharp';
import { readImageHeader } from '../../../domain/src/index.ts';

const createImage = () =>
  sharp({ create: { width: 30, height: 20, channels: 3, background: 'white' } });

it('reads the size of a PNG', async () => {
  const bytes = await createImage().png().toBuffer();
  expect(readImageHeader(bytes)).toEqual({ width: 30, height: 20, orientation: 1 });
});

it('reads the size and EXIF orientation of a progressive JPEG', async () => {
  const bytes = await createImage()
    .withMetadata({ orientation: 6 })
    .jpeg({ progressive: true })
    .toBuffer();
  expect(readImageHeader(bytes)).toEqual({ width: 30, height: 20, orientation: 6 });
});

it('throws for a JPEG that ends before its size', async () => {
  const bytes = await createImage().jpeg().toBuffer();
  expect(() => readImageHeader(bytes.subarray(0, 40))).toThrow();
});

it('throws for another format', async () => {
  const bytes = await createImage().gif().toBuffer();
  expect(() => readImageHeader(bytes)).toThrow('PNG or JPEG');
});
