import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../navigation/ScreenLayout';
import { ScrollContent } from '../navigation/ScrollContent';
import { StatusView } from './StatusView';

/** The `FallbackComponent` of an error boundary. It needs neither the store nor navigation. */
export function ErrorFallback({
  resetErrorBoundary,
}: {
  resetErrorBoundary(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout>
      <ScrollContent>
        <StatusView
          illustration="error"
          title={t('common.crash.title')}
          description={t('common.crash.description')}
          action={{ label: t('common.tryAgain'), icon: RotateCw, onPress: resetErrorBoundary }}
        />
      </ScrollContent>
    </ScreenLayout>
  );
}
