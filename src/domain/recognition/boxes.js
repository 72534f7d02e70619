// A box is `{ x, y, width, height }`, with the origin at the top left.

export function getCenter({ x, y, width, height }) {
  return { x: x + width / 2, y: y + height / 2 };
}

export function containsPoint(box, { x, y }) {
  return (
    x >= box.x &&
    x <= box.x + box.width &&
    y >= box.y &&
    y <= box.y + box.height
  );
}

export function getHorizontalGap(leftBox, rightBox) {
  return rightBox.x - (leftBox.x + leftBox.width);
}

export function mergeBoxes(boxes) {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
}
