import { cast, palette, type Character } from '../../../kit';

/** Children of the Shishu stories that are not in the kit. */
export const storyCast = {
  aarav: {
    body: 'smallChild',
    skin: 'honey',
    hair: 'sidePart',
    outfit: 'teeAndShorts',
    outfitColors: { top: palette.crimson, bottom: palette.indigo },
  },
  daphi: {
    body: 'smallChild',
    skin: 'wheat',
    eyeShape: 'almond',
    hair: 'bob',
    outfit: 'tracksuit',
    outfitColors: { top: palette.marigold, trim: palette.crimson },
  },
  mishti: {
    body: 'child',
    skin: 'amber',
    hair: 'bob',
    hairAccentColor: palette.flame,
    outfit: 'frock',
    outfitColors: { top: palette.peacock, bottom: palette.peacock, trim: palette.flame },
    footwear: 'barefoot',
  },
  babai: { ...cast.golu, footwear: 'barefoot' },
} as const satisfies Record<string, Character>;
