import type { StageScenes } from '../types';

export const kishorScenes: StageScenes = {};
