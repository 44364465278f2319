import type { StageScenes } from '../types';
import { SiftingSattuScene } from './SiftingSattuScene';

export const tarunScenes: StageScenes = {
  'tarun-truthful-speech-1': { picture: SiftingSattuScene },
};
