import { without } from 'es-toolkit';

import type { MaskEdit } from '@imaging/maskEditing/applyMaskEdit';
import type { Point } from '@model/geometry';
import type { InputMode } from '@model/project';
import { getServices } from '@services/registry';
import { createSerialQueue } from '@storage/serialQueue';

import { addRevision, getCurrentMask, getDraft, updateDraft } from './inputDraftStore';
import { showErrorToast } from './toastStore';

/** Each edit, and each undo, needs the result of the one before it. */
const enqueue = createSerialQueue();

async function runEdit(mode: InputMode, edit: MaskEdit): Promise<void> {
  const mask = getCurrentMask(getDraft(mode));
  if (!mask) return;
  const edited = await getServices().jobRunner.run('editMask', { mask, edit });
  // The user may have started another draft meanwhile.
  if (!getDraft(mode).pendingEdits.includes(edit)) return;
  addRevision(mode, { mask: { ...edited, areaIds: mask.areaIds }, isManual: true });
}

export async function editMask(mode: InputMode, edit: MaskEdit): Promise<void> {
  updateDraft(mode, { pendingEdits: [...getDraft(mode).pendingEdits, edit] });
  await enqueue(() => runEdit(mode, edit)).catch(showErrorToast);
  updateDraft(mode, {
    pendingEdits: without(getDraft(mode).pendingEdits, edit),
  });
}

export function undoEdit(mode: InputMode): Promise<void> {
  return enqueue(async () => {
    const { revisions } = getDraft(mode);
    if (revisions.length > 1) updateDraft(mode, { revisions: revisions.slice(1) });
  });
}

export function extendStroke(mode: InputMode, point: Point): void {
  const { activeStroke } = getDraft(mode);
  if (!activeStroke) return;
  updateDraft(mode, { activeStroke: { ...activeStroke, points: [...activeStroke.points, point] } });
}

export function finishStroke(mode: InputMode): void {
  const { activeStroke } = getDraft(mode);
  if (activeStroke) void editMask(mode, activeStroke);
  updateDraft(mode, { activeStroke: undefined });
}
