import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionButton,
  ConfirmationDialog,
  Divider,
  Illustration,
  ListGroup,
  ListItem,
  SectionHeader,
} from '../../components';
import type { Child, JoinedClass } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import { selectRecord } from '../../store/selectors/records';
import { refreshContestSchedule } from '../../store/thunks/contests';
import { leaveClass } from '../../store/thunks/leaveClass';
import { useConfirmedThunk } from '../shared/useConfirmedThunk';
import { useRefreshOnFocus } from '../shared/useRefreshOnFocus';

interface JoinedClassItemProps {
  child: Child;
  joinedClass: JoinedClass;
}

function JoinedClassItem({ child, joinedClass }: JoinedClassItemProps): ReactElement {
  const { t } = useTranslation();
  const names = { name: child.displayName, className: joinedClass.name };
  const { openDialog, dialogProps } = useConfirmedThunk(
    leaveClass(child.id, joinedClass.id),
    t('parent.classes.left', names),
  );
  return (
    <>
      <ListItem
        leading={<Illustration name="contestWeekly" size={56} />}
        title={joinedClass.name}
        description={t('parent.classes.visibility', names)}
        trailing={
          <ActionButton
            isCompact
            variant="neutral"
            label={t('parent.classes.leave')}
            accessibilityLabel={t('parent.classes.leaveNamed', names)}
            onPress={openDialog}
          />
        }
      />
      <ConfirmationDialog
        {...dialogProps}
        isDestructive
        title={t('parent.classes.leaveTitle', names)}
        description={t('parent.classes.leaveDescription', names)}
        confirmLabel={t('parent.classes.leaveConfirm')}
      />
    </>
  );
}

export function JoinedClasses({ child }: { child: Child }): ReactElement | null {
  const { t } = useTranslation();
  useRefreshOnFocus(refreshContestSchedule(child.id), child.id);
  const classes = useAppSelector(
    (state) => selectRecord(state, 'contestSchedules', child.id, child.id)?.classes,
  );
  if (!classes?.length) return null;
  return (
    <View>
      <SectionHeader title={t('parent.classes.title')} className="-mb-2" />
      <ListGroup>
        {classes.map((joinedClass) => (
          <JoinedClassItem key={joinedClass.id} child={child} joinedClass={joinedClass} />
        ))}
      </ListGroup>
      <Divider />
    </View>
  );
}
