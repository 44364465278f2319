import type { StageScenes } from '../types';
import { LudoConfessionScene } from './LudoConfessionScene';

export const shishuScenes: StageScenes = {
  'shishu-truthful-speech-1': { picture: LudoConfessionScene },
};
