import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createElement } from 'react';
import type { VideoShot } from '../../art/scenes/types';
import type { Language } from '../curriculum/schema';
import { readTextFile } from '../files';
import type { GeneratedMedia, MediaDirectory } from '../MediaDirectory';
import { runCommand, runFfmpeg, withTemporaryDirectory } from '../process';
import { rasterizeElement } from '../rendering';
import { formatCaptions, parseCaptions } from '../webVtt';
import { VIDEO_SETTINGS } from './settings';
import { findTimingName } from './targets';
import { computeParagraphStartTimes, estimateCaptions } from './timeline';

const { width, height, frameRate, motionFrameRate, maxCrop, fadeSeconds } = VIDEO_SETTINGS;

const CODEC_ARGS = [
  ['-c:v', 'libx264', '-preset', 'fast', '-tune', 'animation', '-threads', '1'],
  ['-crf', `${VIDEO_SETTINGS.constantRateFactor}`, '-pix_fmt', 'yuv420p'],
  ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
  ['-c:a', 'aac', '-b:a', `${VIDEO_SETTINGS.audioBitRate}`, '-movflags', '+faststart'],
].flat();

async function probeDurationSeconds(path: string): Promise<number> {
  const args = ['-v', 'error', '-show_entries', 'format=duration', '-of', 'csv=p=0', path];
  return Number((await runCommand('ffprobe', args)).stdout);
}

/** Even shots zoom in and odd ones out. `zoompan` would jitter, as it rounds to whole pixels. */
function buildShotFilter(index: number, durationSeconds: number): string {
  const frameCount = Math.ceil(durationSeconds * motionFrameRate) + 1;
  const crop = `${maxCrop}*abs(${index % 2}-in/${frameCount})`;
  const leftShare = index % 3 === 1 ? 0.35 : 0.65;
  const [left, right] = [`W*${crop}*${leftShare}`, `W-W*${crop}*${1 - leftShare}`];
  const [top, bottom] = [`H*${crop}*0.4`, `H-H*${crop}*0.6`];
  const corners = [left, top, right, top, left, bottom, right, bottom].join(':');
  const filters = [
    `scale=${width}:${height}:flags=lanczos:out_color_matrix=bt709`,
    'format=yuv420p',
    `loop=${frameCount - 1}:1`,
    `perspective=${corners}:cubic:eval=frame`,
    `setpts=N/${motionFrameRate}/TB`,
    `fps=${frameRate}`,
  ];
  return `[${index}]${filters.join(',')}[shot${index}]`;
}

/** Each cross-fade ends when its shot's paragraph begins. The output is labelled `[video]`. */
function buildFilterGraph(shotStartTimes: number[], durationSeconds: number): string {
  const fadeStartTimes = shotStartTimes.map((seconds, index) =>
    index ? seconds - fadeSeconds : 0,
  );
  const shotFilters = fadeStartTimes.map((startSeconds, index) =>
    buildShotFilter(index, (shotStartTimes[index + 1] ?? durationSeconds) - startSeconds),
  );
  const fadeFilters = fadeStartTimes.slice(1).map((startSeconds, index) => {
    const input = index === 0 ? 'shot0' : `fade${index}`;
    const output = index === fadeStartTimes.length - 2 ? 'video' : `fade${index + 1}`;
    return `[${input}][shot${index + 1}]xfade=fade:${fadeSeconds}:${startSeconds.toFixed(3)}[${output}]`;
  });
  return [...shotFilters, ...fadeFilters].join(';');
}

export async function encodeVideo(
  story: string,
  shots: VideoShot[],
  media: MediaDirectory,
  language: Language,
): Promise<GeneratedMedia> {
  const narrationPath = join(media.path, `story.${language}.mp3`);
  const narrationSeconds = await probeDurationSeconds(narrationPath);
  const timingName = findTimingName(media, language);
  const captions = timingName
    ? parseCaptions(readTextFile(join(media.path, timingName)))
    : estimateCaptions(story, narrationSeconds);
  const paragraphStartTimes = computeParagraphStartTimes(story, captions);
  const shotStartTimes = shots.map(({ paragraphIndex }) => paragraphStartTimes[paragraphIndex]);
  const durationSeconds = narrationSeconds + VIDEO_SETTINGS.tailSeconds;

  return withTemporaryDirectory(async (directory) => {
    const stillPaths = shots.map((_, index) => join(directory, `${index}.png`));
    for (const [index, { scene }] of shots.entries()) {
      const image = rasterizeElement(createElement(scene)).removeAlpha();
      await image.png({ compressionLevel: 1 }).toFile(stillPaths[index]);
    }
    const args = [
      ...stillPaths.map((path) => ['-framerate', `${motionFrameRate}`, '-i', path]),
      ['-i', narrationPath, '-filter_complex_threads', '1'],
      ['-filter_complex', buildFilterGraph(shotStartTimes, durationSeconds)],
      ['-map', '[video]', '-map', `${shots.length}:a`, '-af', 'apad', '-ac', '1'],
      ['-t', durationSeconds.toFixed(3), ...CODEC_ARGS],
    ];
    const outputPath = join(directory, 'video.mp4');
    await runFfmpeg(args.flat(), outputPath);
    return { media: await readFile(outputPath), webVtt: formatCaptions(captions) };
  });
}
