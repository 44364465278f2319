import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AnswerOption, PictureOption } from '../../components';
import type { OptionProps, OptionState } from '../../components/questions/optionState';
import type { MediaFile, Question } from '../../domain/types';
import { useLanguage } from '../../i18n';
import { useMediaSource } from '../../store/hooks';

interface QuestionOptionsProps {
  options: Question['options'];
  getState(optionIndex: number): OptionState;
  onSelect(optionIndex: number): void;
  role?: OptionProps['role'];
}

function StoredPictureOption({
  image,
  ...optionProps
}: OptionProps & { image: MediaFile }): ReactElement {
  const { uri, cacheKey } = useMediaSource(image);
  return <PictureOption {...optionProps} uri={uri} cacheKey={cacheKey} />;
}

/** A grid of pictures if every option has one, and otherwise a list of texts. */
export function QuestionOptions({
  options,
  getState,
  onSelect,
  role,
}: QuestionOptionsProps): ReactElement {
  const language = useLanguage();
  const hasPictures = options.every(({ image }) => image);
  return (
    <View className={hasPictures ? 'flex-row flex-wrap justify-center' : 'gap-grid'}>
      {options.map((option, index) => {
        const optionProps = {
          role,
          label: option[language],
          state: getState(index),
          onPress: () => onSelect(index),
        };
        return hasPictures && option.image ? (
          <StoredPictureOption key={index} image={option.image} {...optionProps} />
        ) : (
          <AnswerOption key={index} index={index} {...optionProps} />
        );
      })}
    </View>
  );
}
