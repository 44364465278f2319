import { useTranslation } from 'react-i18next';
import { parseUnlockRule } from '../../domain/cards';
import type { Card } from '../../domain/types';
import { useLocalizedText } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectTopics } from '../../store/selectors/content';

interface CardRuleText {
  /** Fits on a locked card. */
  short: string;
  full: string;
  /** The topic whose emblem completes `short`. */
  topicId?: number;
}

export function useCardRule(card: Card): CardRuleText {
  const { t } = useTranslation();
  const localize = useLocalizedText();
  const topics = useAppSelector(selectTopics);
  const rule = parseUnlockRule(card.unlockRule);
  const getFixedText = (
    name: 'firstPoint' | 'first-task' | 'first-verse' | 'first-contest' | 'unknown',
  ): CardRuleText => ({
    short: t(`rewards.rule.${name}.short`),
    full: t(`rewards.rule.${name}.full`),
  });

  switch (rule?.kind) {
    case 'level': {
      const { name, minPoints: points } = rule.level;
      if (points === 0) return getFixedText('firstPoint');
      return {
        short: t('common.points', { count: points }),
        full: t('rewards.rule.level.full', { points, level: t(`common.level.${name}`) }),
      };
    }
    case 'streak':
      return {
        short: t('common.lamp.streak', { count: rule.dayCount }),
        full: t('rewards.rule.streak.full', { dayCount: rule.dayCount }),
      };
    case 'topic': {
      const topic = topics.find(({ id }) => id === rule.topicId);
      if (!topic) return getFixedText('unknown');
      return {
        short: t('rewards.rule.topic.short'),
        full: t('rewards.rule.topic.full', { topic: localize(topic, 'name') }),
        topicId: topic.id,
      };
    }
    default:
      return getFixedText(rule?.kind ?? 'unknown');
  }
}
