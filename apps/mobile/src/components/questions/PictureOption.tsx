import type { ReactElement } from 'react';
import { StyledText } from '../base/StyledText';
import { TouchTarget } from '../base/TouchTarget';
import { MediaImage, type MediaSource } from '../images/MediaImage';
import { OptionMark } from './OptionMark';
import { useOptionTouchProps, type OptionProps, type OptionState } from './optionState';

const STATE_CLASS_NAMES: Record<OptionState, string> = {
  default: 'border-transparent',
  selected: 'border-primary',
  correct: 'border-success',
  incorrect: 'border-error',
  inactive: 'border-transparent',
};

/** Takes half the width of a `flex-row flex-wrap` parent. `label` replaces a missing picture. */
export function PictureOption({
  uri,
  cacheKey,
  ...optionProps
}: OptionProps & MediaSource): ReactElement {
  const { label, state = 'default' } = optionProps;
  return (
    <TouchTarget
      {...useOptionTouchProps(optionProps)}
      className={`w-1/2 rounded-[22px] border-4 p-[3px] ${STATE_CLASS_NAMES[state]}`}
    >
      <MediaImage
        uri={uri}
        cacheKey={cacheKey}
        accessibilityLabel={null}
        fallback={
          <StyledText variant="labelMedium" className="p-2 text-center">
            {label}
          </StyledText>
        }
        className={`aspect-square w-full rounded-panel ${state === 'inactive' ? 'opacity-60' : ''}`}
      />
      {state !== 'default' && state !== 'inactive' && (
        <OptionMark state={state} size={44} hasOutline className="absolute -right-3 -top-3" />
      )}
    </TouchTarget>
  );
}
