/** Usage: `npm run pictures -w content -- [name prefix ...]`. Previews are written to `out/`. */
import { join } from 'node:path';
import { createElement, type ReactElement } from 'react';
import sharp from 'sharp';
import { cards } from '../art/cards';
import { choices } from '../art/choices';
import { scenesByStage } from '../art/scenes';
import { CONTENT_DIRECTORY } from './paths';
import { writePreview, writeWebp } from './rendering';
import { selectByPrefix } from './selection';

interface Picture {
  name: string;
  element: ReactElement;
  outputPath?: string;
}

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
  ...Object.entries(cards).map(([id, artwork]) => ({
    name: `card-${id}`,
    element: createElement(artwork),
    outputPath: join('cards', `${id}.webp`),
  })),
];

for (const { name, element, outputPath } of selectByPrefix(pictures, process.argv.slice(2))) {
  const previewPath = await writePreview(name, element);
  if (outputPath) await writeWebp(sharp(previewPath), join(CONTENT_DIRECTORY, outputPath));
  console.log(previewPath);
}
