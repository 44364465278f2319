import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  ClipOp,
  PaintStyle,
  Skia,
  TileMode,
  type SkCanvas,
  type SkPaint,
  type SkPath,
} from '@shopify/react-native-skia';
import type { Card } from '../../domain/types';
import { cardFrameColors } from '../../theme';

type Rarity = Card['rarity'];

/** The coordinate system of a card. */
export const CARD_WIDTH = 100;
export const CARD_HEIGHT = 142;
export const CARD_RADIUS = 11;
export const ARCH_BOUNDS = { left: 11, top: 10, width: 78, height: 94 };
export const ARCH_PATH =
  'M11 101V40Q11 29 21 27Q23 17 37 16Q46 15 50 10Q54 15 63 16Q77 17 79 27Q89 29 89 40V101Q89 104 86 104H14Q11 104 11 101Z';

const BORDER_WIDTH = 4.5;
const DIAMOND_PATH = 'M0-3L3 0L0 3L-3 0Z';
const DIAMOND_SPACING = 9;
const DIAMOND_Y = 130.5;
const DIAMOND_COUNTS: Record<Rarity, number> = { common: 1, rare: 2, epic: 3 };
const PETAL_PATH = 'M0 0Q-2.4-3 0-5.2Q2.4-3 0 0Z';
const PETAL_COUNTS: Record<Rarity, number> = { common: 0, rare: 4, epic: 8 };
const FLOWER_INSET = 13;

function parsePath(pathData: string): SkPath {
  const path = Skia.Path.MakeFromSVGString(pathData);
  if (!path) throw new Error(`pathData is not a valid SVG path: ${pathData}`);
  return path;
}

function createPaint(color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  return paint;
}

function drawPathAt(
  canvas: SkCanvas,
  pathData: string,
  paint: SkPaint,
  { x, y, degrees = 0 }: { x: number; y: number; degrees?: number },
): void {
  canvas.save();
  canvas.translate(x, y);
  canvas.rotate(degrees, 0, 0);
  canvas.drawPath(parsePath(pathData), paint);
  canvas.restore();
}

function drawBorder(canvas: SkCanvas, rarity: Rarity): void {
  const { gradient, paper, ornament } = cardFrameColors[rarity];
  const arch = parsePath(ARCH_PATH);
  const gradientPaint = createPaint(ornament);
  gradientPaint.setShader(
    Skia.Shader.MakeLinearGradient(
      Skia.Point(0, 0),
      Skia.Point(CARD_WIDTH, CARD_HEIGHT),
      gradient.map((color) => Skia.Color(color)),
      null,
      TileMode.Clamp,
    ),
  );
  const drawRectangle = (inset: number, paint: SkPaint): void => {
    const bounds = Skia.XYWHRect(inset, inset, CARD_WIDTH - 2 * inset, CARD_HEIGHT - 2 * inset);
    canvas.drawRRect(Skia.RRectXY(bounds, CARD_RADIUS - inset, CARD_RADIUS - inset), paint);
  };

  canvas.save();
  canvas.clipPath(arch, ClipOp.Difference, true);
  drawRectangle(0, gradientPaint);
  drawRectangle(BORDER_WIDTH, createPaint(paper));
  canvas.restore();

  gradientPaint.setStyle(PaintStyle.Stroke);
  gradientPaint.setStrokeWidth(2);
  canvas.drawPath(arch, gradientPaint);
}

function drawOrnaments(canvas: SkCanvas, rarity: Rarity): void {
  const paint = createPaint(cardFrameColors[rarity].ornament);
  const diamondCount = DIAMOND_COUNTS[rarity];
  for (let index = 0; index < diamondCount; index++) {
    const x = CARD_WIDTH / 2 + (index - (diamondCount - 1) / 2) * DIAMOND_SPACING;
    drawPathAt(canvas, DIAMOND_PATH, paint, { x, y: DIAMOND_Y });
  }
  const petalCount = PETAL_COUNTS[rarity];
  for (const x of [FLOWER_INSET, CARD_WIDTH - FLOWER_INSET]) {
    for (let index = 0; index < petalCount; index++) {
      const degrees = (360 * index) / petalCount;
      drawPathAt(canvas, PETAL_PATH, paint, { x, y: FLOWER_INSET, degrees });
    }
  }
}

/**
 * The frame as a PNG data URI, with a transparent arch for the picture. It is drawn once per rarity
 * and size on the CPU, because a Skia view per card would hold a GPU surface each.
 */
export const renderCardFrame = weakMapMemoize((rarity: Rarity, widthPx: number): string => {
  const scale = widthPx / CARD_WIDTH;
  const surface = Skia.Surface.Make(widthPx, Math.round(CARD_HEIGHT * scale));
  if (!surface) throw new Error(`could not create a surface with widthPx ${widthPx}`);
  const canvas = surface.getCanvas();
  canvas.scale(scale, scale);
  drawBorder(canvas, rarity);
  drawOrnaments(canvas, rarity);
  const base64 = surface.makeImageSnapshot().encodeToBase64();
  surface.dispose();
  return `data:image/png;base64,${base64}`;
});
