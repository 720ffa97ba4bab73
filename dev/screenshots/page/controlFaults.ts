import { TOUCH_TARGET } from '@theme/tokens';

import { CONTROL_SELECTOR, describeFaults, getName, listElements } from './elements';

const VALUE_ATTRIBUTES: Record<string, string | undefined> = {
  radio: 'aria-checked',
  checkbox: 'aria-checked',
  switch: 'aria-checked',
  tab: 'aria-selected',
  slider: 'aria-valuetext',
};

/** Gesture Handler sets `touch-action`, so a slider without it serves screen readers only. */
function isTouchable(control: HTMLElement): boolean {
  return control.role !== 'slider' || control.style.touchAction !== '';
}

/** Controls that a finger cannot hit, or that a screen reader cannot describe. */
export function findControlFaults(): string[] {
  return listElements(`${CONTROL_SELECTOR}, [tabindex="0"]:not([aria-hidden])`).flatMap(
    (control) => {
      const valueAttribute = VALUE_ATTRIBUTES[control.role ?? ''];
      const shorterSide = Math.min(control.offsetWidth, control.offsetHeight);
      return describeFaults(control, {
        'no role': !control.matches(CONTROL_SELECTOR),
        'no name': getName(control) === '',
        'no value': valueAttribute !== undefined && !control.hasAttribute(valueAttribute),
        'small target': isTouchable(control) && shorterSide < TOUCH_TARGET,
      });
    },
  );
}
