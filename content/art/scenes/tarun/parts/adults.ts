import { cast, palette, type Character } from '../../../kit';

export const adults = {
  coachingManager: {
    ...cast.maleTeacher,
    skin: 'wheat',
    outfitColors: { top: '#8A5A9E' },
    accessories: ['moustache', 'squareGlasses'],
  },
  deliveryRider: {
    ...cast.referee,
    skin: 'honey',
    hairAccentColor: palette.saffron,
    outfitColors: { top: palette.saffron, trim: palette.cream },
    accessories: ['shortBeard'],
  },
  harleenFather: {
    ...cast.coach,
    hairColor: 'grey',
    hairAccentColor: palette.indigo,
    outfit: 'shirtAndTrousers',
    accessories: ['fullBeard', 'moustache', 'glasses'],
  },
  miner: {
    ...cast.driver,
    skin: 'umber',
    outfit: 'safetyVest',
    outfitColors: { top: palette.indigo },
    footwear: 'shoes',
    accessories: ['moustache'],
  },
  debojitMother: {
    ...cast.mother,
    hair: 'highBun',
    outfitColors: { top: palette.crimson, bottom: palette.sand, trim: palette.crimson },
  },
} as const satisfies Record<string, Character>;
