import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FadeInView, IconButton, StyledText } from '../../components';
import { formatVerseLine } from '../../domain/verse';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import type { VersePlayback } from './useVersePlayback';

const VISIBLE_LINE_COUNT = 2;

/** The collapsed verse panel: the pair of lines that is being chanted, or the first pair. */
export function PinnedVerse({ playback }: { playback: VersePlayback }): ReactElement {
  const { t } = useTranslation();
  const { lines, mode, wordIndex, repeatLineIndex } = playback;
  const chantedLineIndex = lines.findIndex((line) => line.some(({ index }) => index === wordIndex));
  const lineIndex = repeatLineIndex ?? chantedLineIndex;
  const firstIndex = Math.max(0, lineIndex - (lineIndex % VISIBLE_LINE_COUNT));

  return (
    <FadeInView style={styles.overlay}>
      <View className="bg-screenBackground px-gutter pb-2">
        <View className="flex-row items-center gap-2 rounded-panel bg-verseBackground px-4 py-2">
          <View className="flex-1">
            {lines.slice(firstIndex, firstIndex + VISIBLE_LINE_COUNT).map((line, offset) => (
              <StyledText
                key={line[0].index}
                variant="verseSmall"
                color={firstIndex + offset === lineIndex ? 'onPrimaryContainer' : 'foreground'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {formatVerseLine(line)}
              </StyledText>
            ))}
          </View>
          <IconButton
            icon={mode ? CircleStop : Volume2}
            variant="tonal"
            accessibilityLabel={t(mode ? 'lesson.audio.stop' : 'lesson.verse.listen')}
            onPress={mode ? playback.stop : () => playback.toggleMode('normal')}
          />
        </View>
      </View>
    </FadeInView>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute', top: 0, left: 0, right: 0 } });
