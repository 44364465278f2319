import { Fragment, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutRectangle, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ScrollContent, StyledText } from '../../components';
import type { Sentence } from '../../domain/story';
import { useStageScale, useThemeColors } from '../../theme';

interface StoryTranscriptProps {
  paragraphs: Sentence[][];
  /** The sentence that is being read aloud, or -1. */
  cueIndex: number;
  /** Scrolls with the text, above it. */
  children: ReactNode;
}

export function StoryTranscript({
  paragraphs,
  cueIndex,
  children,
}: StoryTranscriptProps): ReactElement {
  const colors = useThemeColors();
  const { lineHeight } = useStageScale().typeScale.storyText;
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const viewportRef = useRef({ y: 0, height: 0 });
  const paragraphLayoutsRef = useRef<LayoutRectangle[]>([]);

  useEffect(() => {
    const isCurrent = (sentence: Sentence): boolean => sentence.cueIndex === cueIndex;
    const paragraphIndex = paragraphs.findIndex((sentences) => sentences.some(isCurrent));
    const sentence = paragraphs[paragraphIndex]?.find(isCurrent);
    const layout = paragraphLayoutsRef.current[paragraphIndex];
    if (!sentence || !layout) return;
    // Nested text has no layout of its own, so its position is estimated to within one line.
    const top = layout.y + sentence.startFraction * layout.height - lineHeight;
    const bottom = layout.y + sentence.endFraction * layout.height + lineHeight;
    const viewport = viewportRef.current;
    if (top >= viewport.y && bottom <= viewport.y + viewport.height) return;
    const margin = Math.max(0, (viewport.height - (bottom - top)) / 3);
    scrollRef.current?.scrollTo({ y: Math.max(0, top - margin), animated: !isMotionReduced });
  }, [paragraphs, cueIndex, lineHeight, isMotionReduced]);

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => (viewportRef.current.height = nativeEvent.layout.height)}
    >
      <ScrollContent
        ref={scrollRef}
        className="gap-2.5"
        onScroll={({ nativeEvent }) => (viewportRef.current.y = nativeEvent.contentOffset.y)}
      >
        {children}
        {paragraphs.map((sentences, paragraphIndex) => (
          <StyledText
            key={`${paragraphIndex}-${sentences[0].text}`}
            variant="storyText"
            onLayout={({ nativeEvent }) =>
              (paragraphLayoutsRef.current[paragraphIndex] = nativeEvent.layout)
            }
          >
            {sentences.map((sentence, index) => (
              <Fragment key={index}>
                {index > 0 && ' '}
                {sentence.cueIndex === cueIndex ? (
                  <StyledText
                    testID="current-sentence"
                    variant="storyText"
                    color="onPrimaryContainer"
                    style={{ backgroundColor: colors.primaryContainer }}
                  >
                    {sentence.text}
                  </StyledText>
                ) : (
                  sentence.text
                )}
              </Fragment>
            ))}
          </StyledText>
        ))}
      </ScrollContent>
    </View>
  );
}
