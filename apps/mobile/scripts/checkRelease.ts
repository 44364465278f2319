// Checks what can be checked of a release build without Xcode or the Android SDK.
import { rmSync } from 'node:fs';
import { checkBundle } from './release/bundle';
import { OUTPUT_DIRECTORY } from './release/commands';
import { checkAutolinking, checkCodegen, checkNativeProjects } from './release/nativeProjects';
import { checkSpeechPatches } from './release/speechPatches';

/** Each check returns a summary or throws. */
const CHECKS: Record<string, () => string> = {
  'speech patches': checkSpeechPatches,
  'native projects': checkNativeProjects,
  'Android autolinking': () => checkAutolinking('android'),
  'iOS autolinking': () => checkAutolinking('ios'),
  codegen: checkCodegen,
  'Android bundle': () => checkBundle('android'),
  'iOS bundle': () => checkBundle('ios'),
};

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
for (const [name, runCheck] of Object.entries(CHECKS)) {
  try {
    console.log(`ok    ${name}: ${runCheck()}`);
  } catch (error) {
    console.error(`FAIL  ${name}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
