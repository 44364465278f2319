import type { StageScenes } from '../types';
import { DoubleRainbowScene } from './DoubleRainbowScene';
import { PosterDoubtScene } from './PosterDoubtScene';
import { PosterUnveilingScene } from './PosterUnveilingScene';
import { RainbowAdviceScene } from './RainbowAdviceScene';

export const balScenes: StageScenes = {
  'bal-truthful-speech-1': {
    picture: RainbowAdviceScene,
    video: [
      { scene: PosterUnveilingScene, paragraphIndex: 0 },
      { scene: PosterDoubtScene, paragraphIndex: 1 },
      { scene: RainbowAdviceScene, paragraphIndex: 2 },
      { scene: DoubleRainbowScene, paragraphIndex: 3 },
    ],
  },
};
