import { createElement, type ReactElement } from 'react';
import { ChoicePicture } from '../kit';
import { habitChoices } from './habitChoices';
import { kindnessChoices } from './kindnessChoices';
import { natureChoices } from './natureChoices';
import { objectChoices } from './objectChoices';
import { peopleChoices } from './peopleChoices';
import { schoolChoices } from './schoolChoices';
import { speechChoices } from './speechChoices';

/** Answer option pictures by name. Each is rendered to `choices/<name>.webp`. */
export const choices: Record<string, ReactElement> = Object.fromEntries(
  Object.entries({
    ...speechChoices,
    ...kindnessChoices,
    ...habitChoices,
    ...schoolChoices,
    ...natureChoices,
    ...peopleChoices,
    ...objectChoices,
  }).map(([name, children]) => [name, createElement(ChoicePicture, { children })]),
);
