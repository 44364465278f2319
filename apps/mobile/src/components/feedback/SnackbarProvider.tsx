import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { durationsMs, useShadows } from '../../theme';
import { FadeInView } from '../base/FadeInView';
import { Icon } from '../base/Icon';
import { StyledText } from '../base/StyledText';

const ICONS = { success: CircleCheck, error: CircleAlert, info: Info };
/** Clears the tab bar or an ActionFooter with one button. */
const BOTTOM_OFFSET = 92;

type SnackbarTone = keyof typeof ICONS;
type ShowSnackbar = (message: string, tone?: SnackbarTone) => void;

interface SnackbarProps {
  message: string;
  tone: SnackbarTone;
}

const SnackbarContext = createContext<ShowSnackbar | null>(null);

function Snackbar({ message, tone }: SnackbarProps): ReactElement {
  const marginBottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const shadows = useShadows();
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <FadeInView key={message} durationMs={durationsMs.snackbarFade} offsetY={8}>
        <View
          accessible
          role="alert"
          className="mx-gutter min-h-14 flex-row items-center gap-3 rounded-control bg-inverseBackground px-4 py-2.5"
          style={[{ marginBottom }, shadows.overlay]}
        >
          <Icon icon={ICONS[tone]} color="inverseForeground" size={22} />
          <StyledText variant="labelMedium" color="inverseForeground" className="flex-1">
            {message}
          </StyledText>
        </View>
      </FadeInView>
    </KeyboardAvoidingView>
  );
}

/** Shows one message at a time: a new one replaces the current one. */
export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const [snackbar, setSnackbar] = useState<SnackbarProps | null>(null);

  const showSnackbar = useCallback<ShowSnackbar>((message, tone = 'success') => {
    setSnackbar({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!snackbar) return undefined;
    const timeoutId = setTimeout(() => setSnackbar(null), durationsMs.snackbarVisible);
    return () => clearTimeout(timeoutId);
  }, [snackbar]);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {snackbar && <Snackbar {...snackbar} />}
    </SnackbarContext>
  );
}

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(SnackbarContext);
  if (!showSnackbar) throw new Error('useSnackbar requires a SnackbarProvider ancestor');
  return showSnackbar;
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', pointerEvents: 'none' },
});
