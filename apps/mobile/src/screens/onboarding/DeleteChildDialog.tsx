import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ConfirmationDialog } from '../../components';
import type { Child } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import { selectCompletedLessonIds, selectPoints } from '../../store/selectors/progress';
import { selectRecords } from '../../store/selectors/records';

interface DeleteChildDialogProps {
  child: Child;
  isVisible: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function DeleteChildDialog({ child, ...dialogProps }: DeleteChildDialogProps): ReactElement {
  const { t } = useTranslation();
  const lessonCount = useAppSelector((state) => selectCompletedLessonIds(state, child.id).size);
  const pointCount = useAppSelector((state) => selectPoints(state, child.id));
  const cardCount = useAppSelector((state) => selectRecords(state, 'childCards', child.id).length);
  return (
    <ConfirmationDialog
      {...dialogProps}
      isDestructive
      leading={<Avatar avatar={child.avatar} size={64} />}
      title={t('onboarding.deleteChild.title', { name: child.displayName })}
      description={t('onboarding.deleteChild.description', {
        lessons: t('onboarding.deleteChild.lessons', { count: lessonCount }),
        points: t('common.points', { count: pointCount }),
        cards: t('onboarding.deleteChild.cards', { count: cardCount }),
      })}
      confirmIcon={Trash}
      confirmLabel={t('onboarding.deleteChild.confirm')}
      cancelLabel={t('onboarding.deleteChild.cancel')}
    />
  );
}
