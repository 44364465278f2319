import type { teacher as english } from '../en/teacher';
import type { Translation } from '../translation';

export const teacher: Translation<typeof english> = {};
