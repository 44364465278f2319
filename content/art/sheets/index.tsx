import type { ReactElement } from 'react';
import { AppIcon } from '../kit/icons/AppIcon';
import { BackgroundSheet } from './BackgroundSheet';
import { CardSheet } from './CardSheet';
import { CastSheet } from './CastSheet';
import { ChoiceSheet } from './ChoiceSheet';
import { ExpressionSheet } from './ExpressionSheet';
import { IconSheet } from './IconSheet';
import { PoseSheet } from './PoseSheet';
import { PropSheet } from './PropSheet';
import {
  indoorBackgroundSamples,
  natureBackgroundSamples,
  townBackgroundSamples,
} from './samples/backgroundSamples';
import { homeSamples } from './samples/homeSamples';
import { outdoorSamples } from './samples/outdoorSamples';
import { schoolSamples } from './samples/schoolSamples';
import { SceneSheet } from './SceneSheet';

/** Contact sheets by name. Each is rendered to `out/sheet-<name>.png`. */
export const sheets: Record<string, ReactElement> = {
  scenes: <SceneSheet />,
  cast: <CastSheet />,
  poses: <PoseSheet />,
  expressions: <ExpressionSheet />,
  choices: <ChoiceSheet />,
  cards: <CardSheet />,
  'backgrounds-indoor': <BackgroundSheet samples={indoorBackgroundSamples} />,
  'backgrounds-town': <BackgroundSheet samples={townBackgroundSamples} />,
  'backgrounds-nature': <BackgroundSheet samples={natureBackgroundSamples} />,
  'props-home': <PropSheet samples={homeSamples} />,
  'props-school': <PropSheet samples={schoolSamples} />,
  'props-outdoor': <PropSheet samples={outdoorSamples} />,
  icons: <IconSheet />,
  'app-icon': <AppIcon />,
};
