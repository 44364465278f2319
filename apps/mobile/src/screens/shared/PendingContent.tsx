import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ErrorCode } from '../../api/errors';
import { Skeleton, StatusView } from '../../components';

interface PendingContentProps {
  /** Absent while the content is loading. */
  errorCode: ErrorCode | undefined;
  failureTitle: string;
  onRetry(): void;
}

/** Replaces content that comes from the server: a skeleton, or why it did not load. */
export function PendingContent({
  errorCode,
  failureTitle,
  onRetry,
}: PendingContentProps): ReactElement {
  const { t } = useTranslation();
  if (!errorCode) return <Skeleton />;
  return (
    <StatusView
      illustration={errorCode === 'network' ? 'offline' : 'error'}
      title={failureTitle}
      description={t(`errors.${errorCode}`)}
      action={{ label: t('common.tryAgain'), icon: RotateCw, onPress: onRetry }}
    />
  );
}
