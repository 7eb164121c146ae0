import * as fc from 'fast-check';

import { clampCropPosition, getCropRect } from '@/domain/focus/crop';

test('at zoom 1 a landscape photo is cropped to its full height', () => {
  const crop = getCropRect({ width: 4000, height: 3000 }, 0.5, { centerX: 2000, centerY: 1500, zoom: 1 });
  expect(crop).toEqual({ originX: 1250, originY: 0, width: 1500, height: 3000 });
});

test('the crop always lies inside the image', () => {
  const side = fc.integer({ min: 1, max: 8000 });
  const position = fc.record({
    centerX: fc.integer(),
    centerY: fc.integer(),
    zoom: fc.nat(100).map((tenths) => tenths / 10),
  });
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), position, (image, unclamped) => {
      const crop = getCropRect(image, 390 / 844, clampCropPosition(image, 390 / 844, unclamped));
      expect(Math.min(crop.originX, crop.originY)).toBeGreaterThanOrEqual(0);
      expect(crop.originX + crop.width).toBeLessThanOrEqual(image.width);
      expect(crop.originY + crop.height).toBeLessThanOrEqual(image.height);
    }),
  );
});
