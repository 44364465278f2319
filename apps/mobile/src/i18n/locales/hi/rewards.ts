import type { rewards as english } from '../en/rewards';
import type { Translation } from '../translation';

export const rewards: Translation<typeof english> = {};
