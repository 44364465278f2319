import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ActionButton, BottomSheet, StyledText } from '../../components';
import type { Lesson } from '../../domain/types';
import { formatVerseLine, splitVerse } from '../../domain/verse';
import { useDependencies } from '../../store/hooks';
import { NARROW_WINDOW_WIDTH, useStage } from '../../theme';
import { NextButton } from '../lesson/StepButtons';
import { useParentGate } from '../shared/useParentGate';
import { ListeningIndicator } from './ListeningIndicator';
import { RecitationResult } from './RecitationResult';
import { PrivacyNote, SpeechNotice } from './SpeechNotice';
import { useSpeechCheck, type ScoreHandler } from './useSpeechCheck';
import { Transliteration } from './VersePanel';

interface SpeechCheckSheetProps {
  lesson: Lesson;
  /** Absent where an attempt is not stored and earns nothing. */
  onScore?: ScoreHandler;
  onClose(): void;
  onContinue(): void;
}

/** Mount it to open it: unmounting stops listening and discards what was heard. */
export function SpeechCheckSheet({
  lesson,
  onScore,
  onClose,
  onContinue,
}: SpeechCheckSheetProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useDependencies().services;
  const runBehindGate = useParentGate();
  const isShishu = useStage() === 'shishu';
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const { state, startListening, finishListening } = useSpeechCheck(lesson.verseTranslit, onScore);

  function openSettings(): void {
    onClose();
    runBehindGate(() => system.openSettings());
  }

  function renderContent(): ReactNode {
    if (state.phase === 'starting') return null;
    if (state.phase === 'result') return <RecitationResult lesson={lesson} {...state} />;
    if (state.phase !== 'listening') return <SpeechNotice phase={state.phase} />;
    return (
      <>
        <StyledText variant={isNarrow ? 'verseSmall' : 'verseText'} className="text-center">
          {splitVerse(lesson.verseDevanagari).map(formatVerseLine).join('\n')}
        </StyledText>
        <Transliteration text={lesson.verseTranslit} />
      </>
    );
  }

  function renderFooter(): ReactNode {
    const retryProps = { label: t('common.tryAgain'), icon: Mic, onPress: startListening };
    const notNowButton = (
      <ActionButton variant="plain" isCompact label={t('common.notNow')} onPress={onClose} />
    );
    switch (state.phase) {
      case 'starting':
        return null;
      case 'introduction':
        return <ActionButton {...retryProps} label={t('speech.introduction.action')} />;
      case 'denied':
        return (
          <>
            <ActionButton label={t('common.openSettings')} onPress={openSettings} />
            {notNowButton}
          </>
        );
      case 'listening':
        return (
          <>
            <ListeningIndicator />
            <PrivacyNote />
            <ActionButton
              label={t('speech.listening.finish')}
              icon={isShishu ? Check : undefined}
              onPress={finishListening}
            />
          </>
        );
      case 'result':
        return (
          <View className="flex-row flex-wrap gap-grid">
            <ActionButton {...retryProps} variant="neutral" className="grow" />
            <NextButton label={t('common.continue')} onPress={onContinue} className="grow" />
          </View>
        );
      default:
        return <ActionButton {...retryProps} />;
    }
  }

  return (
    <BottomSheet
      isVisible={state.phase !== 'starting'}
      title={t('speech.title')}
      onClose={onClose}
      footer={renderFooter()}
    >
      {renderContent()}
    </BottomSheet>
  );
}
