import type { StageScenes } from '../types';

export const shishuScenes: StageScenes = {};
