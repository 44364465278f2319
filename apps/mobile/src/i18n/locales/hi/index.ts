import { common } from './common';
import { contests } from './contests';
import { errors } from './errors';
import { learn } from './learn';
import { lesson } from './lesson';
import { onboarding } from './onboarding';
import { parent } from './parent';
import { rewards } from './rewards';
import { settings } from './settings';
import { speech } from './speech';
import { teacher } from './teacher';

export const hi = {
  common,
  contests,
  errors,
  learn,
  lesson,
  onboarding,
  parent,
  rewards,
  settings,
  speech,
  teacher,
};
