import { startRuntime } from '../../src/store/startRuntime';

const runtimes = [];

afterEach(async () => {
  await Promise.all(runtimes.splice(0).map((runtime) => runtime.stop()));
});

/** Starts everything below the screens, until the test ends. */
export async function startPhone(services) {
  const runtime = await startRuntime(services);
  runtimes.push(runtime);
  const select = (selector, ...args) => selector(runtime.store.getState(), ...args);
  return { ...runtime, services, select, dispatch: runtime.store.dispatch };
}

/** Resolves once `selector` returns a truthy value. */
export function waitForState({ store }, selector) {
  return new Promise((resolve) => {
    const checkState = () => {
      if (!selector(store.getState())) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}
