/** Usage: `npm run app-assets -w content -- [name prefix ...]`. Renders the app's bundled images. */
import { join } from 'node:path';
import { createElement } from 'react';
import { AppIcon } from '../art/kit/icons/AppIcon';
import { Avatar, avatars } from '../art/kit/icons/Avatar';
import { topicEmblems } from '../art/kit/icons/emblems';
import { LampIcon } from '../art/kit/icons/LampIcon';
import { GreetingGrandparentsScene } from '../art/scenes/samples/GreetingGrandparentsScene';
import { spotIllustrations } from '../art/spots/spotIllustrations';
import { APP_ASSET_DIRECTORY } from './paths';
import { rasterizeElement, writeWebp } from './rendering';
import { selectByPrefix } from './selection';

/** Pixels per SVG unit by name prefix: enough for the largest layout size at 3x density. */
const SCALES: Record<string, number> = {
  'app-icon': 0.375,
  avatar: 1.5,
  topic: 1.5,
  figure: 1.4,
  role: 1.6,
  'contest-daily': 1.6,
  state: 2.5,
  welcome: 1,
};
const DEFAULT_SCALE = 2;

const getScale = (name: string): number =>
  Object.entries(SCALES).find(([prefix]) => name.startsWith(prefix))?.[1] ?? DEFAULT_SCALE;

const assets = [
  ...avatars.map((avatar, index) => ({
    name: `avatar-${String(index + 1).padStart(2, '0')}`,
    element: createElement(Avatar, avatar),
  })),
  ...topicEmblems.map((emblem, index) => ({
    name: `topic-${index + 1}`,
    element: createElement(emblem),
  })),
  { name: 'app-icon', element: createElement(AppIcon) },
  { name: 'welcome', element: createElement(GreetingGrandparentsScene) },
  { name: 'lamp-lit', element: createElement(LampIcon, { lit: true }) },
  { name: 'lamp-unlit', element: createElement(LampIcon, { lit: false }) },
  ...Object.entries(spotIllustrations).map(([name, element]) => ({ name, element })),
];

for (const { name, element } of selectByPrefix(assets, process.argv.slice(2))) {
  const outputPath = join(APP_ASSET_DIRECTORY, 'images', `${name}.webp`);
  await writeWebp(rasterizeElement(element, getScale(name)), outputPath);
  console.log(outputPath);
}
