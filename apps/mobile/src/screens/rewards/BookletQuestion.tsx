import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, MediaImage, StyledText, TouchTarget } from '../../components';
import type { MediaFile, Question } from '../../domain/types';
import { useLanguage, useLocalizedText } from '../../i18n';
import { useMediaSource } from '../../store/hooks';

function OptionPicture({ image }: { image: MediaFile }): ReactElement {
  const { uri, cacheKey } = useMediaSource(image);
  return (
    <MediaImage
      uri={uri}
      cacheKey={cacheKey}
      accessibilityLabel={null}
      className="h-16 w-16 rounded-control"
    />
  );
}

interface BookletOptionProps {
  letter: string;
  label: string;
  image?: MediaFile;
  isMarkedCorrect: boolean;
}

function BookletOption({
  letter,
  label,
  image,
  isMarkedCorrect,
}: BookletOptionProps): ReactElement {
  return (
    <View
      className={`flex-row items-center gap-2.5 rounded-control px-2.5 py-1.5 ${isMarkedCorrect ? 'bg-successContainer' : ''}`}
    >
      <View className="min-w-5 items-center">
        {isMarkedCorrect ? (
          <Icon icon={Check} color="success" size={20} strokeWidth={3} />
        ) : (
          <StyledText variant="labelMedium" color="foregroundMuted">
            {letter}
          </StyledText>
        )}
      </View>
      {image && <OptionPicture image={image} />}
      <StyledText
        variant="bodySmall"
        color={isMarkedCorrect ? 'success' : 'foreground'}
        className="flex-1"
      >
        {label}
      </StyledText>
    </View>
  );
}

interface BookletQuestionProps {
  question: Question;
  number: number;
}

/** A question with its options. A tap marks the right one and shows the explanation. */
export function BookletQuestion({ question, number }: BookletQuestionProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const localize = useLocalizedText();
  const [isAnswerShown, setIsAnswerShown] = useState(false);
  const letters = t('common.answer.letters').split(' ');
  const prompt = `${number}. ${localize(question, 'prompt')}`;
  const labels = question.options.map((option) => option[language]);
  const toggleLabel = t(
    isAnswerShown ? 'rewards.booklet.hideAnswer' : 'rewards.booklet.showAnswer',
  );
  const spokenOptions = isAnswerShown
    ? t('common.answer.correct', { label: labels[question.correctIndex] })
    : labels.join('; ');

  return (
    <View className="py-3">
      <TouchTarget
        accessibilityLabel={`${prompt} ${spokenOptions}. ${toggleLabel}`}
        aria-expanded={isAnswerShown}
        onPress={() => setIsAnswerShown(!isAnswerShown)}
      >
        <StyledText variant="labelLarge" className="pb-1">
          {prompt}
        </StyledText>
        {question.options.map(({ image }, index) => (
          <BookletOption
            key={index}
            letter={letters[index]}
            label={labels[index]}
            image={image}
            isMarkedCorrect={isAnswerShown && index === question.correctIndex}
          />
        ))}
        <View className="flex-row items-center gap-1 pt-1">
          <StyledText variant="labelMedium" color="primary">
            {toggleLabel}
          </StyledText>
          <Icon icon={isAnswerShown ? ChevronUp : ChevronDown} color="primary" size={20} />
        </View>
      </TouchTarget>
      {isAnswerShown && (
        <StyledText variant="bodySmall" color="foregroundMuted" className="pt-1">
          {localize(question, 'explanation')}
        </StyledText>
      )}
    </View>
  );
}
