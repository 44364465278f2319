import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Mic from 'lucide-react-native/icons/mic';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  ActionButton,
  ActionFooter,
  IconButton,
  ScrollContent,
  StyledText,
} from '../../components';
import type { Lesson } from '../../domain/types';
import { useDependencies } from '../../store/hooks';
import { useStage } from '../../theme';
import { BackButton, NextButton } from '../lesson/StepButtons';
import { PinnedVerse } from './PinnedVerse';
import { SpeechCheckSheet } from './SpeechCheckSheet';
import type { ScoreHandler } from './useSpeechCheck';
import { useVersePlayback } from './useVersePlayback';
import { VerseNotes } from './VerseNotes';
import { VersePanel } from './VersePanel';

const PINNED_VERSE_HEIGHT = 110;
const MIN_WIDTH_FOR_THREE_BUTTONS = 384;

interface VersePracticeProps {
  lesson: Lesson;
  /** Defaults to "Next". */
  nextLabel?: string;
  onNext(): void;
  onBack?(): void;
  onScore?: ScoreHandler;
  /** Scrolls above the verse. */
  children?: ReactNode;
}

/** Undefined until the recognizer has answered. */
function useIsSpeechAvailable(): boolean | undefined {
  const { speechRecognizer } = useDependencies().services;
  const [isAvailable, setIsAvailable] = useState<boolean>();
  useEffect(() => {
    speechRecognizer.getAvailability().then(
      (availability) => setIsAvailable(availability === 'available'),
      () => setIsAvailable(false),
    );
  }, [speechRecognizer]);
  return isAvailable;
}

/** The verse with its audio, notes and "Now you say it", for a lesson and for a review. */
export function VersePractice(props: VersePracticeProps): ReactElement {
  const { t } = useTranslation();
  const { lesson, nextLabel = t('common.next'), onNext, onBack, onScore, children } = props;
  const isShishu = useStage() === 'shishu';
  const hasRoomForBack = useWindowDimensions().width >= MIN_WIDTH_FOR_THREE_BUTTONS && !isShishu;
  const playback = useVersePlayback(lesson);
  const isSpeechAvailable = useIsSpeechAvailable();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [panelBottom, setPanelBottom] = useState(Infinity);
  const [isPinned, setIsPinned] = useState(false);

  function openSheet(): void {
    playback.stop();
    setIsSheetOpen(true);
  }

  function continueFromSheet(): void {
    setIsSheetOpen(false);
    onNext();
  }

  return (
    <>
      <View className="flex-1">
        <ScrollContent
          onScroll={({ nativeEvent }) =>
            setIsPinned(nativeEvent.contentOffset.y > panelBottom - PINNED_VERSE_HEIGHT)
          }
        >
          <View onLayout={({ nativeEvent }) => setPanelBottom(nativeEvent.layout.height)}>
            {children}
            <VersePanel lesson={lesson} playback={playback} />
          </View>
          <VerseNotes lesson={lesson} />
        </ScrollContent>
        {isPinned && <PinnedVerse playback={playback} />}
      </View>
      <ActionFooter hasDivider>
        {isSpeechAvailable === false && (
          <StyledText variant="labelSmall" color="foregroundMuted" className="text-center">
            {t('speech.unavailable')}
          </StyledText>
        )}
        {isSpeechAvailable ? (
          <View className="flex-row gap-grid">
            {onBack && hasRoomForBack && <BackButton onPress={onBack} />}
            <ActionButton
              label={t('speech.title')}
              icon={Mic}
              onPress={openSheet}
              className="flex-1"
            />
            {isShishu ? (
              <IconButton
                icon={ArrowRight}
                variant="square"
                accessibilityLabel={nextLabel}
                onPress={onNext}
              />
            ) : (
              <ActionButton variant="neutral" label={nextLabel} onPress={onNext} />
            )}
          </View>
        ) : (
          <View className="flex-row gap-grid">
            {onBack && <BackButton onPress={onBack} />}
            <NextButton label={nextLabel} onPress={onNext} />
          </View>
        )}
      </ActionFooter>
      {isSheetOpen && (
        <SpeechCheckSheet
          lesson={lesson}
          onScore={onScore}
          onClose={() => setIsSheetOpen(false)}
          onContinue={continueFromSheet}
        />
      )}
    </>
  );
}
