import { existsSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { convertErrorToIssues, type Issue } from '../issues';

/** Checks that `imageFile` is a WebP image with the aspect ratio `width`:`height`. */
export async function checkImage(
  contentDirectory: string,
  imageFile: string,
  [width, height]: [number, number],
): Promise<Issue[]> {
  const path = join(contentDirectory, imageFile);
  if (!existsSync(path)) return [{ file: imageFile, message: 'is missing' }];
  try {
    const actual = await sharp(path).metadata();
    if (actual.format === 'webp' && actual.width * height === actual.height * width) return [];
    const message = `expected a ${width}:${height} webp image, got a ${actual.width}x${actual.height} ${actual.format} image`;
    return [{ file: imageFile, message }];
  } catch (error) {
    return convertErrorToIssues(error, { file: imageFile });
  }
}
