import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Modal } from 'react-native';
import {
  ActionButton,
  ConfirmationDialog,
  OfflineBanner,
  Skeleton,
  SnackbarProvider,
  useSnackbar,
} from '../../../src/components';
import { durationsMs } from '../../../src/theme';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function SaveButton() {
  const showSnackbar = useSnackbar();
  return <ActionButton label="Save" onPress={() => showSnackbar('Saved')} />;
}

test('a snackbar disappears after its display time', async () => {
  render(
    <SnackbarProvider>
      <SaveButton />
    </SnackbarProvider>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(screen.getByRole('alert')).toHaveTextContent('Saved');

  act(() => jest.advanceTimersByTime(durationsMs.snackbarVisible));

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a skeleton appears only after its delay', () => {
  render(<Skeleton />);
  expect(screen.queryByRole('progressbar')).toBeNull();

  act(() => jest.advanceTimersByTime(durationsMs.skeletonDelay));

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test("Android's back action cancels a confirmation", () => {
  const onConfirm = jest.fn();
  const onCancel = jest.fn();
  render(
    <ConfirmationDialog
      isVisible
      title="Delete Asha?"
      description="Her progress is removed."
      confirmLabel="Delete"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />,
  );

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('the offline banner counts the unsent changes', () => {
  render(<OfflineBanner isOffline unsentCount={2} />);

  expect(screen.getByRole('status')).toHaveTextContent(
    'Offline. 2 changes are waiting to be sent.',
  );
});

test('the offline banner is absent when online with nothing to send', () => {
  render(<OfflineBanner isOffline={false} unsentCount={0} />);

  expect(screen.queryByRole('status')).toBeNull();
});
