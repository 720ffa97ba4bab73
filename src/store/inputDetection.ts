import { attemptAsync, isEqual } from 'es-toolkit';
import { t } from 'i18next';

import { findMissingClass } from '@imaging/colors/legend';
import type { EditableMask } from '@imaging/maskGrid';
import type { OutlineSettings } from '@imaging/outline/traceLand';
import type { RgbaImage } from '@model/generationRequest';
import type { ColorLegend, InputMode } from '@model/project';
import { getServices } from '@services/registry';

import { addRevision, getDraft, updateDraft, type InputDraft } from './inputDraftStore';
import { showErrorToast, showToast } from './toastStore';

const detectionControllers: Partial<Record<InputMode, AbortController>> = {};
let isPreviewRunning = false;

/** Resolves with undefined while the legend lacks a required class. */
async function computeMask(
  { outline, colors }: InputDraft,
  signal: AbortSignal,
): Promise<EditableMask | undefined> {
  const { jobRunner } = getServices();
  if (outline) {
    const { analysis, settings } = outline;
    return jobRunner.run('extractOutline', { inkMap: analysis.inkMap, settings }, { signal });
  }
  if (!colors || findMissingClass(colors.legend)) return undefined;
  return jobRunner.run(
    'classifyColors',
    { image: colors.image, legend: colors.legend },
    { signal },
  );
}

/** Brings the mask up to date with the outline settings or the legend. Aborts an earlier call. */
export async function detectMask(mode: InputMode): Promise<void> {
  detectionControllers[mode]?.abort();
  const controller = new AbortController();
  detectionControllers[mode] = controller;
  updateDraft(mode, { isDetecting: true, hasDetectionFailed: false });

  const draft = getDraft(mode);
  const [error, mask] = await attemptAsync(() => computeMask(draft, controller.signal));
  if (controller.signal.aborted || getDraft(mode).framed !== draft.framed) return;
  if (error) showErrorToast(error);
  if (mask) {
    if (draft.revisions[0]?.isManual) showToast({ message: t('input.detection.touchUpsReplaced') });
    addRevision(mode, { mask, isManual: false });
  }
  updateDraft(mode, {
    isDetecting: false,
    hasDetectionFailed: Boolean(error),
    previewMask: undefined,
  });
}

async function analyzeImage(
  mode: InputMode,
  image: RgbaImage,
  signal: AbortSignal,
): Promise<Pick<InputDraft, 'outline' | 'colors'>> {
  const { jobRunner } = getServices();
  if (mode === 'outline') {
    const analysis = await jobRunner.run('analyzeOutline', image, { signal });
    return { outline: { analysis, settings: analysis.settings } };
  }
  const analysis = await jobRunner.run('analyzeColors', image, { signal });
  return { colors: { ...analysis, legend: analysis.detectedLegend } };
}

export function hasFramingChanged({ framed, framing }: InputDraft): boolean {
  return !isEqual(framed?.framing, framing);
}

/** Leaves the crop step. A changed framing is read and analysed anew, which discards the mask. */
export async function applyFraming(mode: InputMode, signal: AbortSignal): Promise<void> {
  const draft = getDraft(mode);
  const { source, framing } = draft;
  if (source && hasFramingChanged(draft)) {
    const image = await source.photo.readPixels(framing);
    const analysis = await analyzeImage(mode, image, signal);
    updateDraft(mode, {
      ...analysis,
      framed: { image, framing },
      revisions: [],
      previewMask: undefined,
    });
    if (analysis.outline) void changeOutlineSettings(analysis.outline.settings);
    void detectMask(mode);
  }
  updateDraft(mode, { step: 'detection' });
}

/** Previews the current settings, and repeats if they changed meanwhile. Those in between are dropped. */
async function refreshPreview(): Promise<void> {
  const { outline } = getDraft('outline');
  if (!outline) return;
  const input = { inkMap: outline.analysis.previewInkMap, settings: outline.settings };
  const previewMask = await getServices().jobRunner.run('previewOutline', input);
  const draft = getDraft('outline');
  if (!draft.isDetecting) return;
  updateDraft('outline', { previewMask });
  if (draft.outline !== outline) await refreshPreview();
}

/** Shows a coarse preview of the settings. Call `detectMask` once they have stopped changing. */
export async function changeOutlineSettings(changes: Partial<OutlineSettings>): Promise<void> {
  const { outline } = getDraft('outline');
  if (!outline) return;
  detectionControllers.outline?.abort();
  const settings = { ...outline.settings, ...changes };
  updateDraft('outline', { outline: { ...outline, settings }, isDetecting: true });
  if (isPreviewRunning) return;
  isPreviewRunning = true;
  await refreshPreview().catch(showErrorToast);
  isPreviewRunning = false;
}

export async function changeLegend(
  getLegend: (current: ColorLegend) => ColorLegend,
): Promise<void> {
  const { colors } = getDraft('fromMap');
  if (!colors) return;
  updateDraft('fromMap', { colors: { ...colors, legend: getLegend(colors.legend) } });
  await detectMask('fromMap');
}
