/** Absorbs the rounding of layout, in points. */
export const TOLERANCE = 1;

export const CONTROL_SELECTOR = ['button', 'tab', 'radio', 'checkbox', 'switch', 'slider']
  .map((role) => `[role=${role}]`)
  .concat('input', 'textarea')
  .join();

/** The matching elements of the current screen, including those that are scrolled out of view. */
export function listElements(selector: string): HTMLElement[] {
  return Array.from(document.querySelectorAll<HTMLElement>(`#root :is(${selector})`)).filter(
    (element) => element.checkVisibility() && !isOnCoveredScreen(element),
  );
}

function isOnCoveredScreen(element: Element): boolean {
  const hiddenAncestor = element.parentElement?.closest('[aria-hidden=true]');
  if (!hiddenAncestor) return false;
  return hiddenAncestor.clientWidth === window.innerWidth || isOnCoveredScreen(hiddenAncestor);
}

/** What a screen reader calls the element. Icons are private-use characters, and have no name. */
export function getName(element: Element): string {
  return (element.ariaLabel ?? element.textContent).replace(/\p{Private_Use}/gu, '').trim();
}

/** One line for each check that `element` fails. */
export function describeFaults(element: Element, checks: Record<string, boolean>): string[] {
  const subject = JSON.stringify(getName(element) || element.getAttribute('data-testid'));
  return Object.keys(checks)
    .filter((fault) => checks[fault])
    .map((fault) => `${fault}: ${subject}`);
}
