export const MAX_ZOOM = 6;

interface Size {
  width: number;
  height: number;
}

/** A picture scaled about its frame's centre, and then moved by `x` and `y`. */
interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const WHOLE_PICTURE: Zoom = { scale: 1, x: 0, y: 0 };

const within = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);

/** The picture's edges never come inside the frame. */
export function movedBy({ scale, x, y }: Zoom, frame: Size, dx: number, dy: number): Zoom {
  const held = (offset: number, side: number) => {
    const slack = (side * (scale - 1)) / 2;
    return within(offset + slack, 0, 2 * slack) - slack;
  };
  return { scale, x: held(x + dx, frame.width), y: held(y + dy, frame.height) };
}

/** Whatever is under the focus, a point in the frame, stays under it. */
export function zoomedBy(
  zoom: Zoom,
  frame: Size,
  factor: number,
  focus = { x: frame.width / 2, y: frame.height / 2 },
) {
  const scale = within(zoom.scale * factor, 1, MAX_ZOOM);
  const growth = scale / zoom.scale - 1;
  const dx = (zoom.x + frame.width / 2 - focus.x) * growth;
  const dy = (zoom.y + frame.height / 2 - focus.y) * growth;
  return movedBy({ ...zoom, scale }, frame, dx, dy);
}
