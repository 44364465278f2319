import Repeat from 'lucide-react-native/icons/repeat';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Turtle from 'lucide-react-native/icons/turtle';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ActionButton, Icon, StyledText, TouchTarget } from '../../components';
import type { Lesson } from '../../domain/types';
import { formatVerseLine, splitVerse, type VerseWord } from '../../domain/verse';
import { useLocalizedText } from '../../i18n';
import { NARROW_WINDOW_WIDTH } from '../../theme';
import type { VersePlayback } from './useVersePlayback';

const MODE_BUTTONS = [
  { mode: 'normal', icon: Volume2, labelKey: 'lesson.verse.listen' },
  { mode: 'slow', icon: Turtle, labelKey: 'lesson.verse.slow' },
  { mode: 'repeat', icon: Repeat, labelKey: 'speech.repeat.start' },
] as const;

export function Transliteration({ text }: { text: string }): ReactElement {
  const lines = useMemo(() => splitVerse(text).map(formatVerseLine).join('\n'), [text]);
  return (
    <StyledText variant="bodySmall" color="foregroundMuted" className="text-center">
      {lines}
    </StyledText>
  );
}

function ChantedWord({
  word,
  playback,
}: {
  word: VerseWord;
  playback: VersePlayback;
}): ReactElement {
  const { playWord, wordIndex } = playback;
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const isCurrent = word.index === wordIndex;
  const className = `max-w-full justify-center rounded-control px-1 ${isCurrent ? 'bg-primaryContainer' : ''}`;
  const text = (
    <StyledText
      testID={isCurrent ? 'current-word' : undefined}
      variant={isNarrow ? 'verseSmall' : 'verseText'}
      color={isCurrent ? 'onPrimaryContainer' : 'foreground'}
      className="text-center"
    >
      {word.text + word.punctuation}
    </StyledText>
  );
  if (!playWord) return <View className={className}>{text}</View>;
  return (
    <TouchTarget
      accessibilityLabel={word.text}
      onPress={() => playWord(word.index)}
      className={className}
    >
      {text}
    </TouchTarget>
  );
}

export function VersePanel({
  lesson,
  playback,
}: {
  lesson: Lesson;
  playback: VersePlayback;
}): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalizedText();
  const notes = [
    playback.playWord && t('lesson.verse.wordHint'),
    lesson.verseAudio.isSynthesized && t('lesson.audio.synthesized'),
  ].filter(Boolean);
  const isChildTurn = playback.repeatLineIndex !== undefined;

  return (
    <View className="gap-2 rounded-panel bg-verseBackground p-3.5">
      <View className="flex-row items-center justify-center gap-1.5">
        <Icon icon={ScrollText} color="foregroundMuted" size={18} />
        <StyledText role="heading" variant="labelSmall" color="foregroundMuted" className="shrink">
          {localize(lesson, 'sourceRef')}
        </StyledText>
      </View>
      <View className="-mx-2">
        {playback.lines.map((line, lineIndex) => (
          <View
            key={lineIndex}
            className={`flex-row flex-wrap justify-center rounded-control ${lineIndex === playback.repeatLineIndex ? 'bg-primaryContainer' : ''}`}
          >
            {line.map((word) => (
              <ChantedWord key={word.index} word={word} playback={playback} />
            ))}
          </View>
        ))}
      </View>
      <Transliteration text={lesson.verseTranslit} />
      <View className="flex-row flex-wrap gap-2 pt-1">
        {MODE_BUTTONS.map(({ mode, icon, labelKey }) => (
          <ActionButton
            key={mode}
            isCompact
            variant="bordered"
            icon={mode === playback.mode ? CircleStop : icon}
            label={t(mode === playback.mode ? 'lesson.audio.stop' : labelKey)}
            onPress={() => playback.toggleMode(mode)}
            className={mode === 'repeat' ? 'w-full' : 'grow basis-[45%]'}
          />
        ))}
      </View>
      {playback.mode === 'repeat' ? (
        <StyledText
          role="status"
          variant="labelSmall"
          color="onPrimaryContainer"
          className="text-center"
        >
          {t(isChildTurn ? 'speech.repeat.speak' : 'speech.repeat.listen')}
        </StyledText>
      ) : (
        notes.length > 0 && (
          <StyledText variant="labelSmall" color="foregroundMuted" className="text-center">
            {notes.join(' · ')}
          </StyledText>
        )
      )}
    </View>
  );
}
