/** Usage: `npm run pictures -w content -- <name prefix> ...`. Previews are written to `out/`. */
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { createElement, type ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import sharp from 'sharp';
import { choices } from '../art/choices';
import { scenesByStage } from '../art/scenes';

interface Picture {
  name: string;
  element: ReactElement;
  outputPath?: string;
}

const CONTENT_DIRECTORY = join(import.meta.dirname, '..');
const WEBP_QUALITY = 80;

const pictures: Picture[] = [
  ...Object.entries(scenesByStage).flatMap(([stage, scenes]) =>
    Object.entries(scenes).flatMap(([slug, { picture, video = [] }]) => [
      {
        name: slug,
        element: createElement(picture),
        outputPath: join('lessons', stage, slug, 'picture.webp'),
      },
      ...video.map(({ scene }, index) => ({
        name: `${slug}-shot-${index + 1}`,
        element: createElement(scene),
      })),
    ]),
  ),
  ...Object.entries(choices).map(([name, element]) => ({
    name: `choice-${name}`,
    element,
    outputPath: join('choices', `${name}.webp`),
  })),
];

const prefixes = process.argv.slice(2);
await mkdir(join(CONTENT_DIRECTORY, 'out'), { recursive: true });
for (const { name, element, outputPath } of pictures) {
  if (prefixes.length > 0 && !prefixes.some((prefix) => name.startsWith(prefix))) continue;
  const svg = Buffer.from(renderToStaticMarkup(element));
  const previewPath = join(CONTENT_DIRECTORY, 'out', `${name}.png`);
  await sharp(svg).removeAlpha().png({ compressionLevel: 1 }).toFile(previewPath);
  if (outputPath) {
    const absolutePath = join(CONTENT_DIRECTORY, outputPath);
    await mkdir(dirname(absolutePath), { recursive: true });
    await sharp(previewPath)
      .webp({ quality: WEBP_QUALITY, smartSubsample: true })
      .toFile(absolutePath);
  }
  console.log(previewPath);
}
