import { cast, palette, type Character } from '../../../kit';

const schoolgirl = { body: 'child', outfit: 'uniformPinafore', accessories: ['studs'] } as const;
const schoolboy = { body: 'child', outfit: 'uniformShorts' } as const;
const hillPupil = { body: 'child', outfit: 'uniformSweater' } as const;
const girlAtHome = { body: 'child', outfit: 'frock', accessories: ['studs'] } as const;
const boyAtHome = { body: 'child', outfit: 'teeAndShorts' } as const;

/** The children of the Bal stories. */
export const balCast = {
  zoya: { ...schoolgirl, skin: 'honey', hair: 'longBraid', outfit: 'uniformSalwar' },
  charu: { ...schoolgirl, skin: 'amber', hair: 'bob', outfit: 'uniformSalwar' },
  bibhu: { ...schoolboy, skin: 'umber', hair: 'sidePart' },
  pema: { ...cast.pema, body: 'child' },
  sukra: {
    ...boyAtHome,
    skin: 'umber',
    hair: 'tousled',
    outfitColors: { top: palette.crimson, bottom: palette.indigo },
  },
  mangal: { ...boyAtHome, skin: 'amber', hair: 'cropped' },
  hetal: { ...schoolgirl, skin: 'honey', hair: 'ponytail' },
  jignesh: { ...schoolboy, skin: 'wheat', hair: 'tousled' },
  faizan: { ...hillPupil, skin: 'wheat', hair: 'sidePart', hairColor: 'brown' },
  aamir: { ...hillPupil, skin: 'honey', hair: 'curly', accessories: ['glasses'] },
  deepak: {
    ...hillPupil,
    skin: 'honey',
    hair: 'tousled',
    outfitColors: { top: palette.saffron, bottom: palette.indigo },
  },
  kayal: { ...cast.meena, hairAccentColor: palette.cream, accessories: ['bindi', 'studs'] },
  omkar: { ...boyAtHome, skin: 'amber', hair: 'sidePart', outfit: 'kurta' },
  yami: {
    ...hillPupil,
    skin: 'honey',
    eyeShape: 'almond',
    hair: 'bob',
    outfitColors: { top: palette.indigo },
  },
  rayan: { ...schoolboy, skin: 'amber', hair: 'curly', accessories: ['squareGlasses'] },
  tanvi: {
    ...girlAtHome,
    skin: 'wheat',
    hair: 'ponytail',
    outfit: 'jersey',
    outfitColors: { top: palette.rose },
  },
  salomi: { ...cast.salomi, body: 'child' },
  zaid: { ...boyAtHome, skin: 'honey', hair: 'cropped', outfit: 'teeAndTrousers' },
  annMary: { ...schoolgirl, skin: 'amber', hair: 'pigtails' },
  ninad: {
    ...boyAtHome,
    skin: 'honey',
    hair: 'tousled',
    outfit: 'jersey',
    outfitColors: { top: palette.peacock },
  },
  imran: {
    ...boyAtHome,
    skin: 'amber',
    hair: 'sidePart',
    outfitColors: { top: palette.crimson, bottom: palette.indigo },
  },
  junali: { ...schoolgirl, skin: 'wheat', hair: 'twinBraids', eyeShape: 'almond' },
  pranjal: { ...schoolboy, skin: 'honey', hair: 'cropped' },
  kunal: {
    ...boyAtHome,
    skin: 'wheat',
    hair: 'sidePart',
    accessories: ['glasses'],
    outfitColors: { top: palette.peacock, bottom: palette.indigo },
  },
  siddharth: { ...schoolboy, skin: 'umber', hair: 'cropped' },
  nila: {
    ...girlAtHome,
    skin: 'umber',
    hair: 'longBraid',
    outfitColors: { top: palette.rose, bottom: palette.peacock, trim: palette.flame },
  },
  iba: {
    ...girlAtHome,
    skin: 'honey',
    eyeShape: 'almond',
    hair: 'ponytail',
    outfitColors: { top: palette.crimson, bottom: palette.crimson, trim: palette.cream },
  },
  dolma: {
    ...hillPupil,
    skin: 'wheat',
    eyeShape: 'almond',
    hair: 'twinBraids',
    outfitColors: { top: palette.peacock },
  },
  tenzin: { ...cast.stanzin, outfitColors: { top: palette.peacock } },
  rohit: { ...hillPupil, skin: 'honey', hair: 'sidePart', outfitColors: { top: palette.peacock } },
  muthu: {
    ...boyAtHome,
    skin: 'umber',
    hair: 'curly',
    outfit: 'shirtAndTrousers',
    outfitColors: { top: palette.marigold, bottom: palette.indigo },
  },
  simran: {
    ...girlAtHome,
    skin: 'wheat',
    hair: 'longBraid',
    outfit: 'salwarKameez',
    outfitColors: { top: palette.marigold, trim: palette.rose },
  },
} as const satisfies Record<string, Character>;
