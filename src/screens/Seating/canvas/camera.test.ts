import fc from 'fast-check';
import {convertToPlanPoint, getRenderWindow, zoomCamera} from './camera';

const VIEWPORT = {width: 390, height: 560};
const offsets = fc.integer({min: -50_000, max: 50_000});
const cameras = fc.record({
  x: offsets,
  y: offsets,
  scale: fc.double({min: 0.03, max: 2.5, noNaN: true}),
});

it('keeps the point under the fingers still while zooming', () => {
  expect(zoomCamera({x: 10, y: 20, scale: 1}, 2, {x: 110, y: 120})).toEqual({
    x: -90,
    y: -80,
    scale: 2,
  });
});

it('draws a window that covers the viewport and stays under 850 by 1,050 points at any zoom', () => {
  const property = fc.property(cameras, camera => {
    const {x, y, width, height, scale} = getRenderWindow(camera, VIEWPORT);
    const topLeft = convertToPlanPoint({x: 0, y: 0}, camera);
    const bottomRight = convertToPlanPoint(
      {x: VIEWPORT.width, y: VIEWPORT.height},
      camera,
    );

    expect(
      Math.min(
        topLeft.x - x,
        topLeft.y - y,
        x + width - bottomRight.x,
        y + height - bottomRight.y,
      ),
    ).toBeGreaterThan(0);
    expect(width * scale).toBeLessThan(850);
    expect(height * scale).toBeLessThan(1050);
  });
  fc.assert(property, {seed: 5});
});
