import Gem from 'lucide-react-native/icons/gem';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components';
import type { Card } from '../../domain/types';

export function RarityChip({ rarity }: Pick<Card, 'rarity'>): ReactElement {
  const { t } = useTranslation();
  return <StatusChip tone="reward" icon={Gem} label={t(`rewards.rarity.${rarity}`)} />;
}
