import type { SoundEffect } from '../../services';
import { useAppSelector, useDependencies } from '../../store/hooks';
import { selectPreferences } from '../../store/selectors/session';

/** Returns a function that plays an effect, unless sound effects are turned off in Settings. */
export function useSoundEffects(): (effect: SoundEffect) => void {
  const { audioPlayer } = useDependencies().services;
  const isEnabled = useAppSelector((state) => selectPreferences(state).areSoundEffectsEnabled);
  return (effect) => {
    if (isEnabled) audioPlayer.playEffect(effect);
  };
}
