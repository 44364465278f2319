import type { speech as english } from '../en/speech';
import type { Translation } from '../translation';

export const speech: Translation<typeof english> = {};
