import { cast, palette, type Character } from '../../../kit';

const KHAKI_UNIFORM = { top: '#B8975A', bottom: '#96783F' };

/** People who appear in more than one scene or shot. */
export const sakshi: Character = { ...cast.salomi, skin: 'honey', hair: 'longBraid' };
export const poonam: Character = { ...cast.salomi, skin: 'amber' };
export const schoolgirl: Character = {
  ...cast.harleen,
  skin: 'amber',
  hairColor: 'black',
  accessories: ['studs'],
};
export const uniformedWoman: Character = {
  body: 'woman',
  skin: 'amber',
  hair: 'highBun',
  outfit: 'shirtAndTrousers',
  outfitColors: KHAKI_UNIFORM,
  accessories: ['studs'],
};
export const rivalRaider: Character = {
  ...cast.salomi,
  skin: 'wheat',
  hair: 'bob',
  outfitColors: { top: palette.peacock },
};
