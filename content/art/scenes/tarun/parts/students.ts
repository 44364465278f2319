import { palette, type Character } from '../../../kit';

/** Students of 15 to 18 have adult proportions; their hair and clothes show their age. */
const OLDER_TEEN = { body: 'woman' } as const;

export const students = {
  aditya: {
    ...OLDER_TEEN,
    skin: 'amber',
    hair: 'tousled',
    outfit: 'teeAndTrousers',
    outfitColors: { top: palette.indigo, bottom: '#6A5C6C' },
  },
} as const satisfies Record<string, Character>;
