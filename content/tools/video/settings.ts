/** Part of every video's input hash: a change here makes all generated videos stale. */
export const VIDEO_SETTINGS = {
  /** Increment after a change to the encoding code that alters the video. */
  version: 1,
  width: 800,
  height: 600,
  frameRate: 20,
  /** The camera moves a fraction of a pixel per frame, so it needs fewer frames than a fade. */
  motionFrameRate: 10,
  /** The fraction of the picture's width and height that the closest framing crops. */
  maxCrop: 0.07,
  fadeSeconds: 0.8,
  /** How long the last shot stays after the narration. */
  tailSeconds: 1,
  constantRateFactor: 30,
  audioBitRate: 32000,
};
