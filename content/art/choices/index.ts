import type { ReactElement } from 'react';

/** Answer option pictures by name. Each is rendered to `choices/<name>.webp`. */
export const choices: Record<string, ReactElement> = {};
