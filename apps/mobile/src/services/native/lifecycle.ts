import { AppState, Platform } from 'react-native';
import type { Lifecycle } from '../device';

let openDialogCount = 0;

/** Android pauses the activity behind a permission dialog, which AppState reports as background. */
export async function runPermissionRequest<Result>(
  request: () => Promise<Result>,
): Promise<Result> {
  openDialogCount += 1;
  try {
    return await request();
  } finally {
    openDialogCount -= 1;
  }
}

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      const isBehindDialog = Platform.OS === 'android' && openDialogCount > 0;
      const isForeground = state !== 'background' || isBehindDialog;
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
