import { create } from 'zustand';

import type { ColorAnalysis } from '@imaging/colors/analyzeColors';
import { WHOLE_PHOTO, type Framing } from '@imaging/framing';
import type { MaskEdit, StrokeEdit } from '@imaging/maskEditing/applyMaskEdit';
import { createEmptyMask, type EditableMask } from '@imaging/maskGrid';
import type { OutlineAnalysis } from '@imaging/outline/analyzeOutline';
import type { OutlineSettings } from '@imaging/outline/traceLand';
import type { RgbaImage } from '@model/generationRequest';
import type { ColorLegend, InputMask, InputMode } from '@model/project';
import type { Photo } from '@services/imageTypes';

/** `detection` is the threshold step of Outline and the legend step of From Map. */
export type InputStep = 'source' | 'crop' | 'detection' | 'editor';

/** Each revision holds 0.8 MB. */
const MAX_REVISION_COUNT = 40;

interface MaskRevision {
  mask: EditableMask;
  /** Made with the editor's tools, and not detected in a photo. */
  isManual: boolean;
}

/** The user's work on an input screen. It outlasts the screen, and its drawn mask a restart. */
export interface InputDraft {
  step: InputStep;
  /** Absent for a drawing. `overview` is the whole photo, for the crop step. */
  source?: { photo: Photo; overview: RgbaImage };
  framing: Framing;
  /** The pixels that the mask is detected in, and the framing that they were read with. */
  framed?: { image: RgbaImage; framing: Framing };
  outline?: { analysis: OutlineAnalysis; settings: OutlineSettings };
  colors?: ColorAnalysis & { legend: ColorLegend };
  /** Whether the mask lags behind the outline settings or the legend. */
  isDetecting: boolean;
  hasDetectionFailed?: boolean;
  /** A coarse result that stands in for the mask while a slider moves. */
  previewMask?: InputMask;
  /** Newest first. */
  revisions: MaskRevision[];
  /** The stroke under the finger, and the edits that wait for the background runtime. */
  activeStroke?: StrokeEdit;
  pendingEdits: MaskEdit[];
}

const EMPTY_DRAFT: InputDraft = {
  step: 'source',
  framing: WHOLE_PHOTO,
  isDetecting: false,
  revisions: [],
  pendingEdits: [],
};

export const useInputDraftStore = create<Record<InputMode, InputDraft>>(() => ({
  outline: EMPTY_DRAFT,
  fromMap: EMPTY_DRAFT,
}));

export function useInputDraft<Value>(mode: InputMode, select: (draft: InputDraft) => Value): Value {
  return useInputDraftStore((state) => select(state[mode]));
}

export function getDraft(mode: InputMode): InputDraft {
  return useInputDraftStore.getState()[mode];
}

export function updateDraft(mode: InputMode, changes: Partial<InputDraft>): void {
  useInputDraftStore.setState((state) => ({ [mode]: { ...state[mode], ...changes } }));
}

export function getCurrentMask({ revisions }: InputDraft): EditableMask | undefined {
  return revisions[0]?.mask;
}

export function hasManualWork({ revisions }: InputDraft): boolean {
  return revisions.some(({ isManual }) => isManual);
}

/** A detected mask replaces the previous detection, but never manual work: Undo returns to that. */
export function addRevision(mode: InputMode, revision: MaskRevision): void {
  const { revisions } = getDraft(mode);
  const keptRevisions =
    revision.isManual || revisions[0]?.isManual ? revisions : revisions.slice(1);
  updateDraft(mode, { revisions: [revision, ...keptRevisions].slice(0, MAX_REVISION_COUNT) });
}

function replaceDraft(mode: InputMode, content: Partial<InputDraft>): void {
  getDraft(mode).source?.photo.release();
  useInputDraftStore.setState({ [mode]: { ...EMPTY_DRAFT, ...content } });
}

export function startDrawing(mode: InputMode): void {
  replaceDraft(mode, { step: 'editor', revisions: [{ mask: createEmptyMask(), isManual: false }] });
}

export async function startFromPhoto(mode: InputMode, photo: Photo): Promise<void> {
  const overview = await photo.readPixels(WHOLE_PHOTO).catch((error: unknown) => {
    photo.release();
    throw error;
  });
  replaceDraft(mode, { step: 'crop', source: { photo, overview } });
}

/** Returns to the last step that has something to show. */
export function resumeDraft(mode: InputMode): void {
  const draft = getDraft(mode);
  if (!draft.source || hasManualWork(draft)) updateDraft(mode, { step: 'editor' });
  else updateDraft(mode, { step: draft.framed ? 'detection' : 'crop' });
}

/** Keeps the mask for the next visit, and frees the memory of all but one undo step. */
export function suspendDraft(mode: InputMode): void {
  updateDraft(mode, { step: 'source', revisions: getDraft(mode).revisions.slice(0, 2) });
}

export function returnToPreviousStep(mode: InputMode): void {
  const { step, source } = getDraft(mode);
  const previousSteps: Record<InputStep, InputStep> = {
    source: 'source',
    crop: 'source',
    detection: 'crop',
    editor: source ? 'detection' : 'source',
  };
  updateDraft(mode, { step: previousSteps[step] });
}
