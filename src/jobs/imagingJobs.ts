import { analyzeColors } from '@imaging/colors/analyzeColors';
import { classifyColors } from '@imaging/colors/classifyColors';
import { applyMaskEdit, type MaskEdit } from '@imaging/maskEditing/applyMaskEdit';
import type { EditableMask } from '@imaging/maskGrid';
import { analyzeOutline } from '@imaging/outline/analyzeOutline';
import {
  extractOutlineMask,
  type InkMap,
  type OutlineSettings,
  traceLand,
} from '@imaging/outline/traceLand';
import type { RgbaImage } from '@model/generationRequest';
import type { JobContext } from '@model/jobContext';
import type { ColorLegend, InputMask } from '@model/project';

interface OutlineInput {
  inkMap: InkMap;
  settings: OutlineSettings;
}

export const IMAGING_JOBS = {
  analyzeOutline,
  previewOutline: ({ inkMap, settings }: OutlineInput): InputMask => traceLand(inkMap, settings),
  extractOutline: ({ inkMap, settings }: OutlineInput, context: JobContext): EditableMask =>
    extractOutlineMask(inkMap, settings, context),
  analyzeColors,
  classifyColors: (
    { image, legend }: { image: RgbaImage; legend: ColorLegend },
    context: JobContext,
  ): EditableMask => classifyColors(image, legend, context),
  editMask: ({ mask, edit }: { mask: EditableMask; edit: MaskEdit }): EditableMask =>
    applyMaskEdit(mask, edit),
};
