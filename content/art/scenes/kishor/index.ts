import type { StageScenes } from '../types';
import { RumourOnTerraceScene } from './RumourOnTerraceScene';

export const kishorScenes: StageScenes = {
  'kishor-truthful-speech-1': { picture: RumourOnTerraceScene },
};
