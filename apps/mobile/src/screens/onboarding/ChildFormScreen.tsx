import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  ActionFooter,
  ConfirmationDialog,
  NavigationBar,
  ScreenLayout,
  ScrollContent,
  StatusView,
} from '../../components';
import type { ScreenProps } from '../../routes';
import { useAppSelector, useRunThunk } from '../../store/hooks';
import { selectChild, selectChildren } from '../../store/selectors/children';
import { selectIsParentGateOpen } from '../../store/selectors/session';
import type { AppThunk } from '../../store/store';
import { addChild, deleteChild, MAX_CHILD_COUNT, updateChild } from '../../store/thunks/children';
import { ChildFields } from './ChildFields';
import { DeleteChildDialog } from './DeleteChildDialog';
import { useChildDraft } from './useChildDraft';

export function ChildFormScreen({ route, navigation }: ScreenProps<'ChildForm'>): ReactElement {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const childId = route.params?.childId;
  const child = useAppSelector((state) => (childId ? selectChild(state, childId) : undefined));
  const childCount = useAppSelector(selectChildren).length;
  const isGateOpen = useAppSelector(selectIsParentGateOpen);
  const draft = useChildDraft(child);
  const [phase, setPhase] = useState<'editing' | 'deleting' | 'saving' | 'saved'>('editing');
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);

  const isFinished = phase === 'saved' || (childId !== undefined && !child);
  usePreventRemove(draft.hasChanges && isGateOpen && !isFinished, ({ data }) =>
    setLeaveAction(data.action),
  );
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  async function saveChange(thunk: AppThunk<unknown>): Promise<void> {
    setPhase('saving');
    const { isOk } = await runThunk(thunk);
    setPhase(isOk ? 'saved' : 'editing');
  }

  const title = t(childId ? 'onboarding.child.editTitle' : 'onboarding.child.addTitle');
  const header = <NavigationBar title={title} onBack={navigation.goBack} />;
  if (!childId && phase === 'editing' && childCount >= MAX_CHILD_COUNT) {
    return (
      <ScreenLayout header={header}>
        <ScrollContent>
          <StatusView illustration="parentGate" title={t('errors.child_limit_reached')} />
        </ScrollContent>
      </ScreenLayout>
    );
  }

  const { form } = draft;
  const footer = (
    <ActionFooter hasDivider>
      <ActionButton
        label={t('common.save')}
        isDisabled={!form}
        isBusy={phase === 'saving'}
        onPress={() => form && saveChange(child ? updateChild(child, form) : addChild(form))}
      />
    </ActionFooter>
  );
  return (
    <ScreenLayout header={header} footer={footer}>
      <ScrollContent className="gap-2">
        <ChildFields draft={draft} isNewChild={!childId} />
        {child && (
          <ActionButton
            variant="plainDestructive"
            isCompact
            label={t('onboarding.deleteChild.open')}
            onPress={() => setPhase('deleting')}
          />
        )}
      </ScrollContent>
      {child && (
        <DeleteChildDialog
          child={child}
          isVisible={phase === 'deleting'}
          onConfirm={() => saveChange(deleteChild(child.id))}
          onCancel={() => setPhase('editing')}
        />
      )}
      <ConfirmationDialog
        isVisible={leaveAction !== null}
        isDestructive
        title={t('onboarding.discard.title')}
        description={t('onboarding.discard.description')}
        confirmLabel={t('onboarding.discard.confirm')}
        cancelLabel={t('onboarding.discard.cancel')}
        onConfirm={() => leaveAction && navigation.dispatch(leaveAction)}
        onCancel={() => setLeaveAction(null)}
      />
    </ScreenLayout>
  );
}
