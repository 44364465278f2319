import { render, screen, userEvent } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppScreens } from '../src/App';
import { createFakeServices } from './fakes';
import { seedPhone } from './support/seedPhone';
import { startPhone } from './support/startPhone';

/** Renders the app on what `services` has stored. Call it again after stop() for a restart. */
export async function launchApp(services) {
  const phone = await startPhone(services);
  const { unmount } = render(
    <GestureHandlerRootView>
      <AppScreens runtime={phone} />
    </GestureHandlerRootView>,
  );
  const stop = async () => {
    unmount();
    await phone.stop();
  };
  return { ...phone, stop, user: userEvent.setup() };
}

/** Renders the app at the profile picker. `records` is as for seedPhone. The API is unreachable. */
export async function renderApp(records = {}, serviceOverrides = {}) {
  const services = await createFakeServices(serviceOverrides);
  await seedPhone(services, records);
  return launchApp(services);
}

export async function openProfile(user, displayName = 'Asha') {
  await user.press(await screen.findByRole('button', { name: new RegExp(`^${displayName}, `) }));
}

export async function passParentGate(user) {
  const sumText = (await screen.findByText(/^\d+ \+ \d+ =$/)).props.children;
  const [left, right] = sumText.match(/\d+/g).map(Number);
  for (const digit of String(left + right)) {
    await user.press(screen.getByRole('button', { name: digit }));
  }
  await user.press(screen.getByRole('button', { name: /^(Open|खोलें)$/ }));
}
