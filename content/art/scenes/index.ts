import { balScenes } from './bal';
import { kishorScenes } from './kishor';
import { shishuScenes } from './shishu';
import { tarunScenes } from './tarun';

export const scenesByStage = {
  shishu: shishuScenes,
  bal: balScenes,
  kishor: kishorScenes,
  tarun: tarunScenes,
};
