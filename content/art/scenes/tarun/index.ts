import type { StageScenes } from '../types';

export const tarunScenes: StageScenes = {};
