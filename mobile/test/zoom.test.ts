import { MAX_ZOOM, movedBy, WHOLE_PICTURE, zoomedBy } from '@/lib/zoom';

const frame = { width: 300, height: 200 };

test('a pinch keeps what is between the fingers in place', () => {
  const zoom = zoomedBy(WHOLE_PICTURE, frame, 3, { x: 200, y: 80 });
  expect(zoom).toEqual({ scale: 3, x: -100, y: 40 });
});

test('a drag stops at the edge of the picture', () => {
  const doubled = zoomedBy(WHOLE_PICTURE, frame, 2);
  expect(movedBy(doubled, frame, 999, -999)).toEqual({ scale: 2, x: 150, y: -100 });
});

test('zooming stops at its limits, and all the way out shows the whole picture', () => {
  const corner = zoomedBy(WHOLE_PICTURE, frame, 100, { x: 0, y: 0 });
  expect(corner.scale).toBe(MAX_ZOOM);
  expect(zoomedBy(corner, frame, 0.001)).toEqual(WHOLE_PICTURE);
});
