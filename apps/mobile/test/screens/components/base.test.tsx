import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { ActionButton, LanguageSwitch, MediaImage, StyledText } from '../../../src/components';
import { i18n } from '../../../src/i18n';
import { colorsByScheme, StageProvider, ThemeProvider } from '../../../src/theme';

afterEach(() => act(() => i18n.changeLanguage('en')));

test('a busy button ignores a press', async () => {
  const onPress = jest.fn();
  render(<ActionButton label="Save" isBusy onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a Shishu button has the larger touch height', () => {
  render(
    <StageProvider stage="shishu">
      <ActionButton label="Next" isCompact onPress={jest.fn()} />
    </StageProvider>,
  );

  expect(screen.getByRole('button', { name: 'Next' })).toHaveStyle({ minHeight: 64 });
});

test('a forced dark scheme overrides the light system setting', () => {
  render(
    <ThemeProvider scheme="dark">
      <StyledText>Lamp</StyledText>
    </ThemeProvider>,
  );

  expect(screen.getByText('Lamp')).toHaveStyle({ color: colorsByScheme.dark.foreground });
});

test('one press on the language switch changes to Hindi', async () => {
  render(<LanguageSwitch />);

  await userEvent.press(screen.getByRole('button', { name: 'Switch to Hindi' }));

  expect(screen.getByRole('button', { name: 'अंग्रेज़ी में बदलें' })).toBeOnTheScreen();
});

test('a picture that fails to load is replaced by its fallback', () => {
  render(
    <MediaImage
      uri="file:///missing.webp"
      accessibilityLabel="A broken pot"
      fallback={<StyledText>No picture</StyledText>}
    />,
  );

  fireEvent(screen.getByTestId('media-image'), 'error', { nativeEvent: { error: 'not found' } });

  expect(screen.getByText('No picture')).toBeOnTheScreen();
});
