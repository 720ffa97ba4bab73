import { create } from 'zustand';

import type { ColorLegend, InputMask } from '@model/project';

interface MaskDraft {
  mask: InputMask;
  legend?: ColorLegend;
}

/** Carries a mask from an input screen to Parameters, since route params must be serializable. */
export const useMaskDraftStore = create<{ draft?: MaskDraft }>(() => ({}));

export function setMaskDraft(draft: MaskDraft): void {
  useMaskDraftStore.setState({ draft });
}
