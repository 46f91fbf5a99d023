import { findBars, readIvs, type PixelImage } from '../../../domain/src/index.ts';
import { drawBarImage } from '../drawBarImage';

const SIZE = { width: 540, height: 1170 };

function readImageIvs(image: PixelImage) {
  return readIvs(image, findBars(image)!);
}

it.each([360, 750, 1290])('reads every IV at a width of %i pixels', width => {
  for (let iv = 0; iv <= 15; iv++) {
    const image = drawBarImage({ width, height: width * 2 }, [iv, 15 - iv, iv]);
    expect(readImageIvs(image)).toEqual({ ivAtk: iv, ivDef: 15 - iv, ivSta: iv });
  }
});

it('reads three empty bars', () => {
  expect(readImageIvs(drawBarImage(SIZE, [0, 0, 0]))).toEqual({ ivAtk: 0, ivDef: 0, ivSta: 0 });
});

it('reads pixels in BGRA order', () => {
  const image = drawBarImage(SIZE, [3, 15, 9]);
  const data = image.data.map((_, index) => image.data[index + [2, 0, -2, 0][index % 4]!]!);
  const offsets = { red: 2, green: 1, blue: 0 };
  expect(readImageIvs({ ...image, data, offsets })).toEqual({ ivAtk: 3, ivDef: 15, ivSta: 9 });
});

it.each([9.47, 14.9])('rejects a bar that is animating at %f', value => {
  expect(readImageIvs(drawBarImage(SIZE, [4, 15, value]))).toBeNull();
});

it('finds nothing when a bar is missing', () => {
  expect(findBars(drawBarImage(SIZE, [4, 15]))).toBeNull();
});
