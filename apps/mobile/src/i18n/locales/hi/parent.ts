import type { parent as english } from '../en/parent';
import type { Translation } from '../translation';

export const parent: Translation<typeof english> = {};
