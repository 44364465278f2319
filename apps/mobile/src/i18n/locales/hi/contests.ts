import type { contests as english } from '../en/contests';
import type { Translation } from '../translation';

export const contests: Translation<typeof english> = {};
