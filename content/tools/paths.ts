import { join } from 'node:path';

export const CONTENT_DIRECTORY = join(import.meta.dirname, '..');
/** Previews and contact sheets. Git ignores this directory. */
export const PREVIEW_DIRECTORY = join(CONTENT_DIRECTORY, 'out');
export const APP_ASSET_DIRECTORY = join(CONTENT_DIRECTORY, '..', 'apps', 'mobile', 'assets');
