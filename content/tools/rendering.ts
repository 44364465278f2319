import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import sharp, { type Sharp } from 'sharp';
import { PREVIEW_DIRECTORY } from './paths';

const SVG_DENSITY = 72;
const WEBP_QUALITY = 80;

export const renderSvg = (element: ReactElement): Buffer =>
  Buffer.from(renderToStaticMarkup(element));

/** Rasterises `element` at `scale` pixels per SVG unit, with an alpha channel. */
export const rasterizeElement = (element: ReactElement, scale = 1): Sharp =>
  sharp(renderSvg(element), { density: SVG_DENSITY * scale });

export async function writeWebp(image: Sharp, outputPath: string): Promise<void> {
  await mkdir(dirname(outputPath), { recursive: true });
  await image.webp({ quality: WEBP_QUALITY, smartSubsample: true }).toFile(outputPath);
}

/** Writes an opaque `out/<name>.png` and returns its path. */
export async function writePreview(name: string, element: ReactElement): Promise<string> {
  const previewPath = join(PREVIEW_DIRECTORY, `${name}.png`);
  await mkdir(PREVIEW_DIRECTORY, { recursive: true });
  await rasterizeElement(element).removeAlpha().png({ compressionLevel: 1 }).toFile(previewPath);
  return previewPath;
}
