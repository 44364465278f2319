import type { StageScenes } from '../types';

export const balScenes: StageScenes = {};
