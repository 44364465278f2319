/** Usage: `npm run app-icons -w content`. Renders the launcher icons and the splash screen logo. */
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { createElement } from 'react';
import type { Sharp } from 'sharp';
import { AppIcon } from '../art/kit/icons/AppIcon';
import { APP_ASSET_DIRECTORY, PREVIEW_DIRECTORY } from './paths';
import { rasterizeElement } from './rendering';

const IOS_ICON_PATH = '../ios/Sankalp/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const ANDROID_RESOURCE_DIRECTORY = join(APP_ASSET_DIRECTORY, '../android/app/src/main/res');
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LEGACY_ICON_DP = 48;
// A launcher shows the central 72 dp of an adaptive icon's 108 dp.
const ADAPTIVE_CONTENT_DP = 72;
const ADAPTIVE_MARGIN_DP = 18;

const renderIcon = (transparent: boolean): Sharp =>
  rasterizeElement(createElement(AppIcon, { transparent }));

async function writeImage(image: Sharp, outputPath: string): Promise<void> {
  await mkdir(dirname(outputPath), { recursive: true });
  await image.toFile(outputPath);
  console.log(outputPath);
}

await writeImage(renderIcon(false).removeAlpha(), join(APP_ASSET_DIRECTORY, IOS_ICON_PATH));
await writeImage(renderIcon(true), join(PREVIEW_DIRECTORY, 'splash-logo.png'));

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const directory = join(ANDROID_RESOURCE_DIRECTORY, `mipmap-${density}`);
  const margin = ADAPTIVE_MARGIN_DP * scale;
  const foreground = renderIcon(true)
    .resize(ADAPTIVE_CONTENT_DP * scale)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: '#0000' });
  await writeImage(foreground, join(directory, 'ic_launcher_foreground.png'));
  await writeImage(
    renderIcon(false).resize(LEGACY_ICON_DP * scale),
    join(directory, 'ic_launcher.png'),
  );
}
