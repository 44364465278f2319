// Writes the app's lamp-lighting Lottie file: the flame grows, the glow spreads, the petals open.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { palette, shadeColor, tintColor } from '../art/kit/palette';

const OUTPUT_PATH = path.join(import.meta.dirname, '../../apps/mobile/assets/animations/lamp.json');
const SIZE = 400;
const FRAME_RATE = 60;
const FRAME_COUNT = 84;
const PETAL_COUNT = 28;
const CENTER = [200, 200];
const LAMP_BASE = [200, 312];
const WICK = [200, 230];

type Value = number | number[];
type Keyframe = [frame: number, value: number[]];

interface Transform {
  position?: number[];
  rotation?: object;
  scale?: object;
  opacity?: object;
}

function createConstant(value: Value | object): object {
  return { a: 0, k: value };
}

function createAnimation(...keyframes: Keyframe[]): object {
  const easing = { o: { x: [0.3], y: [0.3] }, i: { x: [0.5], y: [1] } };
  return { a: 1, k: keyframes.map(([t, s]) => ({ t, s, ...easing })) };
}

function parseColor(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255);
}

function createTransform({ position = [0, 0], rotation, scale, opacity }: Transform): object {
  return {
    a: createConstant([0, 0]),
    p: createConstant(position),
    r: rotation ?? createConstant(0),
    s: scale ?? createConstant([100, 100]),
    o: opacity ?? createConstant(100),
  };
}

/** `outline` is a closed SVG path of one absolute M and absolute C commands. */
function createPath(outline: string): object {
  const [start, ...curves] = outline
    .split(/[MC]/)
    .slice(1)
    .map((command) => command.trim().split(' ').map(Number));
  const vertices = [start, ...curves.map((curve) => curve.slice(4))];
  const getTangent = ([x, y]: number[], index: number): number[] => [
    x - vertices[index][0],
    y - vertices[index][1],
  ];
  const inTangents = [
    [0, 0],
    ...curves.map((curve, index) => getTangent(curve.slice(2), index + 1)),
  ];
  const outTangents = [...curves.map(getTangent), [0, 0]];
  return { ty: 'sh', ks: createConstant({ c: true, v: vertices, i: inTangents, o: outTangents }) };
}

function createEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): object {
  return { ty: 'el', p: createConstant([x, y]), s: createConstant([2 * radiusX, 2 * radiusY]) };
}

function createGroup(items: object[], transform: Transform = {}): object {
  return { ty: 'gr', it: [...items, { ty: 'tr', ...createTransform(transform) }] };
}

function fillShape(shape: object, color: string, transform?: Transform): object {
  const fill = { ty: 'fl', c: createConstant([...parseColor(color), 1]), o: createConstant(100) };
  return createGroup([shape, fill], transform);
}

/** `shapes` are listed from back to front. */
function createLayer(name: string, shapes: object[], transform: Transform): object {
  const timing = { ip: 0, op: FRAME_COUNT + 1, st: 0, sr: 1 };
  return { ty: 4, nm: name, ...timing, ks: createTransform(transform), shapes: shapes.reverse() };
}

function createGlowLayer(): object {
  const color = parseColor(palette.marigold);
  const stops = [0, ...color, 1, ...color, 0, 0.6, 1, 0];
  const gradient = {
    ty: 'gf',
    t: 2,
    o: createConstant(100),
    s: createConstant([0, 0]),
    e: createConstant([150, 0]),
    g: { p: 2, k: createConstant(stops) },
  };
  return createLayer('glow', [createGroup([createEllipse(0, 0, 150), gradient])], {
    position: [200, 185],
    scale: createAnimation([14, [0, 0]], [56, [100, 100]]),
  });
}

function createPetalLayer(): object {
  const petal = createPath('M0 -152C-11 -160 -9 -172 0 -183C9 -172 11 -160 0 -152');
  const dot = createEllipse(21, -188, 3.5);
  const petals = Array.from({ length: PETAL_COUNT }, (_, index) => {
    // They open from the top, down both sides.
    const startFrame = 32 + 2 * Math.min(index, PETAL_COUNT - index);
    return createGroup([fillShape(petal, palette.marigold), fillShape(dot, palette.flame)], {
      rotation: createConstant((360 * index) / PETAL_COUNT),
      scale: createAnimation([startFrame, [78, 78]], [startFrame + 20, [100, 100]]),
      opacity: createAnimation([startFrame, [0]], [startFrame + 14, [90]]),
    });
  });
  return createLayer('petals', petals, { position: CENTER });
}

function createLampLayer(): object {
  const { clay, cream, flame, saffron } = palette;
  const trim = createPath('M-11 0C-4 0 4 0 11 0C10 9 7 15 0 20C-7 15 -10 9 -11 0');
  const trims = [-2, -1, 0, 1, 2].map((index) =>
    fillShape(trim, index % 2 ? cream : flame, {
      position: [index * 27, -38 - index * index * 1.6],
      rotation: createConstant(index * -7),
    }),
  );
  const dots = Array.from({ length: 15 }, (_, index) => index - 7).map((index) =>
    fillShape(createEllipse(index * 12, -48 - index * index * 0.26, 2.5), flame),
  );
  const shapes = [
    fillShape(createEllipse(0, -7, 42, 8), shadeColor(clay, 0.35)),
    fillShape(createPath('M102 -80C96 -28 50 -8 0 -8C-50 -8 -96 -28 -102 -80'), clay),
    ...trims,
    ...dots,
    fillShape(createEllipse(0, -80, 104, 21), tintColor(clay, 0.28)),
    fillShape(createEllipse(0, -80, 88, 13), shadeColor(clay, 0.45)),
    fillShape(createEllipse(0, -76, 66, 8), saffron, {
      opacity: createAnimation([8, [0]], [36, [100]]),
    }),
  ];
  return createLayer('lamp', shapes, { position: LAMP_BASE });
}

function createFlameLayer(): object {
  const outlines = [
    'M0 0C-46 -4 -42 -52 -20 -78C-8 -92 4 -104 4 -124C26 -98 42 -68 38 -38C35 -14 20 0 0 0',
    'M0 -2C-32 -6 -26 -40 -11 -58C-2 -67 3 -77 4 -86C18 -66 26 -48 24 -30C22 -12 12 -2 0 -2',
    'M0 -3C-18 -8 -12 -28 2 -48C16 -26 16 -6 0 -3',
  ];
  const colors = [palette.marigold, palette.flame, palette.cream];
  const shapes = outlines.map((outline, index) => fillShape(createPath(outline), colors[index]));
  return createLayer('flame', shapes, {
    position: WICK,
    scale: createAnimation([6, [0, 0]], [34, [104, 122]], [52, [112, 104]], [72, [110, 112]]),
    rotation: createAnimation([6, [-10]], [34, [5]], [56, [-3]], [78, [0]]),
  });
}

function createWickLayer(): object {
  const wick = fillShape(createEllipse(0, -2, 3.5, 10), shadeColor(palette.wood, 0.5));
  return createLayer('wick', [wick], { position: WICK });
}

const layers = [
  createWickLayer(),
  createFlameLayer(),
  createLampLayer(),
  createPetalLayer(),
  createGlowLayer(),
].map((layer, index) => ({ ind: index + 1, ...layer }));
const animation = { v: '5.7.0', fr: FRAME_RATE, ip: 0, op: FRAME_COUNT, w: SIZE, h: SIZE, layers };

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(3)) : value;
}

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, `${JSON.stringify(animation, roundNumber)}\n`);
