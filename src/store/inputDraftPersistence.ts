import { MASK_SIZE, padWithSea } from '@imaging/maskGrid';
import { INPUT_MODES, type InputMode } from '@model/project';
import { getServices } from '@services/registry';

import { recordUnexpectedError } from './crashReportStore';
import { useGenerationStore, type Generation } from './generationStore';
import { addRevision, getDraft, useInputDraftStore, type InputDraft } from './inputDraftStore';

type Drafts = Record<InputMode, InputDraft>;

/** Only manual work is stored: a detected mask can be detected again. */
function findManualCells({ revisions }: InputDraft): Uint8Array | undefined {
  return revisions.find(({ isManual }) => isManual)?.mask.cells;
}

/** On a full disk the drawing stays in memory, and Generate reports the lack of space. */
function saveCells(mode: InputMode, cells: Uint8Array | undefined): void {
  getServices().projectStore.saveDraftMask(mode, cells).catch(recordUnexpectedError);
}

function saveChangedDrafts(drafts: Drafts, previousDrafts: Drafts): void {
  for (const mode of INPUT_MODES) {
    const cells = findManualCells(drafts[mode]);
    if (cells !== findManualCells(previousDrafts[mode])) saveCells(mode, cells);
  }
}

/** A finished map holds its own mask, so the next launch starts a new drawing. */
function deleteGeneratedDraft({ generation }: { generation?: Generation }): void {
  if (generation?.status !== 'done' || !generation.mask) return;
  for (const mode of INPUT_MODES) {
    if (findManualCells(getDraft(mode)) === generation.mask.cells) saveCells(mode, undefined);
  }
}

async function restoreDraft(mode: InputMode): Promise<void> {
  const cells = await getServices().projectStore.getDraftMask(mode);
  if (cells?.length !== MASK_SIZE.width * MASK_SIZE.height) return;
  addRevision(mode, { mask: padWithSea(MASK_SIZE, cells), isManual: true });
}

/** Restores the drawings of the last launch, and from then on stores each change. */
export async function persistInputDrafts(): Promise<void> {
  await Promise.allSettled(INPUT_MODES.map(restoreDraft));
  useInputDraftStore.subscribe(saveChangedDrafts);
  useGenerationStore.subscribe(deleteGeneratedDraft);
}
