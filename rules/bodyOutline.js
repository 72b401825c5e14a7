// The figure on which injuries are marked, in the app and in PDFs.

export const BODY_WIDTH = 240;
export const BODY_HEIGHT = 500;
export const bodySides = ['front', 'back'];

// The left half of the figure as `x,y` points, from the crown to the crotch.
const HALF_OUTLINE = `
  108,2 96,14 95,34 100,52 109,60 109,76 96,84 70,88 56,98 50,124 44,160 38,184
  29,212 24,244 14,262 14,286 26,296 37,282 39,250 52,218 61,186 70,156 77,128
  81,160 85,196 78,232 73,268 77,312 83,356 82,384 80,412 88,452 89,468 74,486
  76,497 106,497 110,484 107,462 112,416 110,384 112,356 116,310 118,278`;

/** Returns SVG path data: a curve through the midpoints of the outline's edges. */
function buildOutlinePath() {
  const half = HALF_OUTLINE.trim()
    .split(/\s+/)
    .map(point => point.split(',').map(Number));
  const mirroredHalf = half.map(([x, y]) => [BODY_WIDTH - x, y]).reverse();
  const points = [...half, ...mirroredHalf];
  const curves = points.map(([x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % points.length];
    return `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
  });
  return `M${BODY_WIDTH / 2} ${half[0][1]} ${curves.join(' ')} Z`;
}

export const BODY_OUTLINE_PATH = buildOutlinePath();

const createBox = (x, y, width, height) => ({ x, y, width, height });

const centralRegions = [
  { front: 'face', back: 'head', box: createBox(88, 0, 64, 56) },
  { front: 'neck', back: 'neck', box: createBox(96, 56, 48, 48) },
  { front: 'chest', back: 'upper_back', box: createBox(80, 120, 80, 56) },
  { front: 'abdomen', back: 'lower_back', box: createBox(80, 176, 80, 52) },
  { front: 'pelvis', back: 'buttocks', box: createBox(72, 228, 96, 48) },
];

// The boxes on the viewer's left. Their mirror images are on the right.
const limbBoxes = {
  shoulder: createBox(48, 72, 48, 48),
  upper_arm: createBox(32, 120, 48, 60),
  forearm: createBox(16, 180, 52, 64),
  hand: createBox(2, 244, 52, 52),
  thigh: createBox(72, 276, 48, 70),
  knee: createBox(72, 346, 48, 48),
  lower_leg: createBox(72, 394, 48, 58),
  foot: createBox(72, 452, 48, 48),
};

/** Returns the person's hands from the viewer's left to the viewer's right. */
export const getHandOrder = side =>
  side === 'front' ? ['right', 'left'] : ['left', 'right'];

function buildRegionBoxes(side) {
  const [viewerLeft, viewerRight] = getHandOrder(side);
  return Object.fromEntries([
    ...centralRegions.map(region => [region[side], region.box]),
    ...Object.entries(limbBoxes).flatMap(([limb, box]) => [
      [`${viewerLeft}_${limb}`, box],
      [`${viewerRight}_${limb}`, { ...box, x: BODY_WIDTH - box.x - box.width }],
    ]),
  ]);
}

/** `regionBoxes[side][region]` is `{ x, y, width, height }` on the figure. */
export const regionBoxes = {
  front: buildRegionBoxes('front'),
  back: buildRegionBoxes('back'),
};

/** Returns `{ x, y, label }` for each injured region of `side`. Injuries count from 1. */
export function getInjuryMarkers(injuries, side) {
  return Object.entries(regionBoxes[side])
    .map(([region, box]) => ({
      x: box.x + box.width / 2,
      y: box.y + box.height / 2,
      label: injuries
        .flatMap((injury, index) =>
          injury.side === side && injury.region === region ? index + 1 : [],
        )
        .join(),
    }))
    .filter(marker => marker.label !== '');
}
