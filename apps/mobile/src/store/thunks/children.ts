import { getNextUpdatedAt } from '../../domain/dates';
import { findDisplayNameError, normalizeDisplayName } from '../../domain/displayName';
import { getStage } from '../../domain/stage';
import type { Child } from '../../domain/types';
import { putAndEnqueue, removeChildAndEnqueue } from '../../sync/outbox';
import type { AppThunk } from '../store';
import { saveChange, saveChildChange } from './saveChange';

export const MAX_CHILD_COUNT = 10;

/** Raise it when the text of the data notice changes. */
export const CONSENT_VERSION = 1;

export type ChildForm = Pick<Child, 'displayName' | 'classNumber' | 'avatar'>;

function parseChildForm({
  displayName,
  classNumber,
  avatar,
}: ChildForm): ChildForm & Pick<Child, 'stage'> {
  const error = findDisplayNameError(displayName);
  if (error) throw new Error(`displayName is invalid: ${error}`);
  const stage = getStage(classNumber);
  return { displayName: normalizeDisplayName(displayName), classNumber, stage, avatar };
}

/** Also records consent to the data notice, which the form shows until that has been given. */
export function addChild(form: ChildForm): AppThunk<Child> {
  return (dispatch, _getState, { clock, services }) =>
    dispatch(
      saveChange(async (tables) => {
        const account = await tables.account.get();
        if (account && (account.consentVersion ?? 0) < CONSENT_VERSION) {
          await putAndEnqueue(tables, 'account', { ...account, consentVersion: CONSENT_VERSION });
        }
        const createdAt = getNextUpdatedAt(clock.getTimeMs());
        const id = services.system.createUuid();
        const child = { id, ...parseChildForm(form), createdAt, updatedAt: createdAt };
        await putAndEnqueue(tables, 'children', child);
        return child;
      }),
    );
}

export function updateChild(child: Child, form: ChildForm): AppThunk {
  return (dispatch, _getState, { clock }) =>
    dispatch(
      saveChildChange(child.id, (tables) =>
        putAndEnqueue(tables, 'children', {
          ...child,
          ...parseChildForm(form),
          updatedAt: getNextUpdatedAt(clock.getTimeMs(), child.updatedAt),
        }),
      ),
    );
}

export function deleteChild(childId: string): AppThunk {
  return async (dispatch, _getState, { downloadQueue }) => {
    await dispatch(saveChange((tables) => removeChildAndEnqueue(tables, childId)));
    // A certificate shows the child's name.
    await downloadQueue.removeUnreferencedFiles();
  };
}
