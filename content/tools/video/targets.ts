import { join } from 'node:path';
import { createElement } from 'react';
import { scenesByStage } from '../../art/scenes';
import type { VideoShot } from '../../art/scenes/types';
import type { Lesson } from '../curriculum/loader';
import type { Language } from '../curriculum/schema';
import { splitParagraphs } from '../curriculum/text';
import { computeFileHash, computeHash } from '../files';
import type { MediaDirectory, MediaTarget } from '../MediaDirectory';
import { renderSvg } from '../rendering';
import { VIDEO_SETTINGS } from './settings';

const MIN_SHOT_COUNT = 3;

export const getVideoShots = ({ stage, slug }: Lesson): VideoShot[] | undefined =>
  scenesByStage[stage][slug]?.video;

export const getVideoFileNames = (
  language: Language,
): { mediaName: string; webVttName: string } => ({
  mediaName: `video.${language}.mp4`,
  webVttName: `video.${language}.vtt`,
});

/** Returns the narration's timing file, unless it is the generated timing of a replaced file. */
export function findTimingName(media: MediaDirectory, language: Language): string | undefined {
  const name = `story.${language}.vtt`;
  const isStale = media.isRecorded(`story.${language}.mp3`) && media.isGenerated(name);
  return media.hasFile(name) && !isStale ? name : undefined;
}

function assertValidShots(shots: VideoShot[], story: string): void {
  const indices = shots.map(({ paragraphIndex }) => paragraphIndex);
  const paragraphCount = splitParagraphs(story).length;
  const isValid =
    indices.length >= MIN_SHOT_COUNT &&
    indices.every((value, index) => (index === 0 ? value === 0 : value > indices[index - 1])) &&
    indices.every((value) => value < paragraphCount);
  if (!isValid) {
    throw new Error(
      `expected at least ${MIN_SHOT_COUNT} shots whose paragraphIndex rises from 0 to at most ` +
        `${paragraphCount - 1}, got ${indices.join(', ')}`,
    );
  }
}

/** Rounds coordinates, whose last digits may differ between processors. */
const serializeShot = ({ scene, paragraphIndex }: VideoShot): string =>
  `${paragraphIndex}${renderSvg(createElement(scene))}`.replace(
    /-?\d+\.\d{3,}(e-\d+)?/g,
    (number) => `${Math.round(Number(number) * 100) / 100}`,
  );

/** The hash covers the shots, the story, and the narration with its timing. */
export function createVideoTarget(
  lesson: Lesson,
  shots: VideoShot[],
  media: MediaDirectory,
  language: Language,
): MediaTarget {
  const story = lesson.data.story[language];
  assertValidShots(shots, story);
  const narrationName = `story.${language}.mp3`;
  if (!media.hasFile(narrationName)) throw new Error(`needs ${narrationName}, which is missing`);
  const fileHashes = [narrationName, findTimingName(media, language)].map(
    (name) => name && computeFileHash(join(media.path, name)),
  );
  const input = [VIDEO_SETTINGS, story, fileHashes, shots.map(serializeShot)];
  return { ...getVideoFileNames(language), inputHash: computeHash(JSON.stringify(input)) };
}
