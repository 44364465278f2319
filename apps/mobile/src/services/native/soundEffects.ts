import type { SoundEffect } from '../audio';

export const SOUND_EFFECT_ASSETS: Record<SoundEffect, number> = {
  correct: require('../../../assets/sounds/correct.mp3'),
  incorrect: require('../../../assets/sounds/incorrect.mp3'),
  reward: require('../../../assets/sounds/reward.mp3'),
};
