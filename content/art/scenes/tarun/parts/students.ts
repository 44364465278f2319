import { palette, type Character } from '../../../kit';

/** Students of 15 to 18 use the slighter adult body; hair and clothes show their age. */
function createStudent(
  skin: Character['skin'],
  hair: Character['hair'],
  outfit: Character['outfit'],
  details: Partial<Character> = {},
): Character {
  return { body: 'woman', skin, hair, outfit, ...details };
}

const CADET_COLORS = { top: '#B8975A', bottom: '#96783F', trim: palette.crimson };

export const students = {
  aditya: createStudent('amber', 'tousled', 'teeAndTrousers', {
    outfitColors: { top: palette.indigo, bottom: '#6A5C6C' },
  }),
  annMaria: createStudent('honey', 'ponytail', 'uniformSalwar', { accessories: ['studs'] }),
  fathima: createStudent('amber', 'hijab', 'uniformSalwar', { hairAccentColor: palette.indigo }),
  saiTeja: createStudent('umber', 'sidePart', 'teeAndTrousers', {
    outfitColors: { top: palette.peacock },
  }),
  nandini: createStudent('honey', 'ponytail', 'teeAndTrousers', {
    outfitColors: { top: palette.saffron },
    accessories: ['glasses'],
  }),
  sana: createStudent('wheat', 'longBraid', 'salwarKameez'),
  joel: createStudent('umber', 'curly', 'uniformTrousers'),
  neil: createStudent('wheat', 'tousled', 'uniformTrousers'),
  pradnya: createStudent('amber', 'ponytail', 'salwarKameez', {
    outfitColors: { top: palette.indigo, trim: palette.water },
  }),
  harleen: createStudent('wheat', 'longBraid', 'salwarKameez', {
    hairColor: 'brown',
    outfitColors: { top: palette.marigold, trim: palette.rose },
  }),
  tejas: createStudent('honey', 'cropped', 'uniformTrousers', { accessories: ['glasses'] }),
  anima: createStudent('umber', 'ponytail', 'jersey', { hairAccentColor: palette.flame }),
  ilakkiya: createStudent('umber', 'longBraid', 'teeAndTrousers', {
    outfitColors: { top: palette.rose },
    accessories: ['studs'],
  }),
  yasmin: createStudent('honey', 'hijab', 'salwarKameez', {
    hairAccentColor: palette.marigold,
    outfitColors: { bottom: '#6A5C6C', trim: palette.marigold },
  }),
  danish: createStudent('wheat', 'tousled', 'tracksuit', {
    outfitColors: { top: palette.crimson },
  }),
  debolina: createStudent('honey', 'looseHair', 'teeAndTrousers', {
    outfitColors: { top: palette.peacock },
    accessories: ['glasses'],
  }),
  khushboo: createStudent('amber', 'twinBraids', 'uniformSalwar', {
    outfitColors: { top: palette.terracotta, trim: palette.cream },
  }),
  naveen: createStudent('amber', 'cropped', 'teeAndTrousers', {
    outfitColors: { top: palette.crimson },
  }),
  thoibi: createStudent('wheat', 'looseHair', 'teeAndTrousers', {
    eyeShape: 'almond',
    outfitColors: { top: palette.rose },
    accessories: ['hairClip'],
  }),
  pranav: createStudent('honey', 'sidePart', 'teeAndTrousers', {
    outfitColors: { top: palette.saffron },
  }),
  pema: createStudent('wheat', 'ponytail', 'uniformSweater', { eyeShape: 'almond' }),
  diki: createStudent('honey', 'looseHair', 'uniformSweater', {
    eyeShape: 'almond',
    hairColor: 'brown',
  }),
  norbu: createStudent('wheat', 'cropped', 'uniformSweater', { eyeShape: 'almond' }),
  aravind: createStudent('umber', 'curly', 'teeAndTrousers', {
    outfitColors: { top: palette.marigold },
  }),
  anjali: createStudent('amber', 'longBraid', 'salwarKameez', {
    outfitColors: { top: palette.crimson, trim: palette.flame },
  }),
  bopanna: createStudent('honey', 'tousled', 'tracksuit'),
  meghana: createStudent('amber', 'ponytail', 'tracksuit', {
    outfitColors: { top: palette.peacock },
    accessories: ['studs'],
  }),
  shahana: createStudent('honey', 'hijab', 'uniformSalwar', {
    hairAccentColor: palette.peacock,
    outfitColors: { top: palette.water, trim: palette.peacock },
  }),
  raghav: createStudent('amber', 'cropped', 'shirtAndTrousers', { outfitColors: CADET_COLORS }),
  keviselie: createStudent('wheat', 'sidePart', 'shirtAndTrousers', {
    eyeShape: 'almond',
    outfitColors: CADET_COLORS,
  }),
  debojit: createStudent('honey', 'tousled', 'shirtAndTrousers', {
    outfitColors: { top: palette.marigold, bottom: palette.indigo },
    footwear: 'sandals',
  }),
};
