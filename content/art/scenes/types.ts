import type { ComponentType } from 'react';

export interface VideoShot {
  scene: ComponentType;
  /** Zero-based index of the story paragraph at which this shot begins, in both languages. */
  paragraphIndex: number;
}

export interface LessonScenes {
  picture: ComponentType;
  /** At least three shots, in order. Only lessons with a story video have them. */
  video?: VideoShot[];
}

/** Scenes by lesson slug. */
export type StageScenes = Record<string, LessonScenes>;
