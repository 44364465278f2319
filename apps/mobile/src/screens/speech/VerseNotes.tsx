import ScrollText from 'lucide-react-native/icons/scroll-text';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup, ListItem, StyledText } from '../../components';
import { transliterateToIast } from '../../domain/phoneticKey';
import type { Lesson } from '../../domain/types';
import { useLanguage, useLocalizedText } from '../../i18n';

function NoteSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="pt-4">
      <StyledText role="heading" aria-level={2} variant="labelSmall" color="foregroundMuted">
        {title}
      </StyledText>
      {children}
    </View>
  );
}

/** The meaning, the word table, the context and the source. */
export const VerseNotes = memo(function VerseNotesContent({
  lesson,
}: {
  lesson: Lesson;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const localize = useLocalizedText();
  const context = localize(lesson, 'verseContext');
  return (
    <>
      <NoteSection title={t('lesson.verse.meaning')}>
        <StyledText variant="labelLarge">{localize(lesson, 'verseMeaning')}</StyledText>
      </NoteSection>
      {!!context && (
        <NoteSection title={t('lesson.verse.context')}>
          <StyledText>{context}</StyledText>
        </NoteSection>
      )}
      <NoteSection title={t('lesson.verse.words')}>
        <ListGroup>
          {lesson.wordMeanings.map((wordMeaning, index) => (
            <View key={index} accessible className="flex-row items-center gap-3 py-1">
              <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
                <StyledText variant="verseSmall" className="min-w-[46%] shrink">
                  {wordMeaning.word}
                </StyledText>
                <StyledText variant="bodySmall" color="foregroundMuted" className="shrink">
                  {transliterateToIast(wordMeaning.word)}
                </StyledText>
              </View>
              <StyledText variant="labelMedium" className="w-[42%]">
                {wordMeaning[language]}
              </StyledText>
            </View>
          ))}
          <ListItem
            icon={ScrollText}
            overline={t('lesson.verse.source')}
            title={localize(lesson, 'sourceRef')}
          />
        </ListGroup>
      </NoteSection>
    </>
  );
});
