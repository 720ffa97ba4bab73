import { CONTROL_SELECTOR, describeFaults, getName, listElements, TOLERANCE } from './elements';

/** In points. Only text that shrinks to fit can be smaller. */
const MIN_FONT_SIZE = 10;
/** Japanese may wrap between any two characters. */
const UNBREAKABLE_WORD = /[a-z가-힣]{2,}/gi;
/** A line's rectangle exceeds its glyphs above and below by about this share of its height. */
const LEADING_SHARE = 0.2;

interface TextBox {
  element: HTMLElement;
  lines: DOMRect[];
  /** The nearest ancestor that clips or floats. Text in different containers may overlap. */
  container: Element;
}

function getLineRects(node: Node, start = 0, end = node.textContent?.length ?? 0): DOMRect[] {
  const range = new Range();
  range.setStart(node, start);
  range.setEnd(node, end);
  return Array.from(range.getClientRects());
}

function findContainer({ parentElement }: Element): Element {
  if (!parentElement) return document.body;
  const isContainer =
    parentElement.role === 'status' || getComputedStyle(parentElement).overflow !== 'visible';
  return isContainer ? parentElement : findContainer(parentElement);
}

function isTruncated({ element, lines }: TextBox): boolean {
  const { textOverflow, fontSize } = getComputedStyle(element);
  const hasHiddenLine = element.scrollHeight - element.clientHeight > parseFloat(fontSize);
  const hasHiddenEnd = lines[0].width > element.getBoundingClientRect().width;
  return textOverflow === 'ellipsis' && (hasHiddenLine || hasHiddenEnd);
}

/** Whether `element` leaves `container` along an axis on which that does not scroll. */
function isOutside(element: Element, container: Element): boolean {
  const inner = element.getBoundingClientRect();
  const outer = container.getBoundingClientRect();
  const { overflowX, overflowY } = getComputedStyle(container);
  const excessX = Math.max(outer.left - inner.left, inner.right - outer.right);
  const excessY = Math.max(outer.top - inner.top, inner.bottom - outer.bottom);
  return (
    (overflowX !== 'auto' && excessX > TOLERANCE) || (overflowY !== 'auto' && excessY > TOLERANCE)
  );
}

function hasBrokenWord(node: Node): boolean {
  return Array.from(node.textContent?.matchAll(UNBREAKABLE_WORD) ?? []).some((match) => {
    const [first, ...rest] = getLineRects(node, match.index, match.index + match[0].length);
    return rest.some(({ top }) => top > first.top + first.height / 2);
  });
}

function areLinesOverlapping(first: DOMRect, second: DOMRect): boolean {
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return width > TOLERANCE && height > LEADING_SHARE * (first.height + second.height);
}

function areBoxesOverlapping(first: TextBox, second: TextBox): boolean {
  if (first === second || first.container !== second.container) return false;
  const hasOverlap = first.lines.some((line) =>
    second.lines.some((other) => areLinesOverlapping(line, other)),
  );
  // The lines of truncated text include its hidden part.
  return hasOverlap && !isTruncated(first) && !isTruncated(second);
}

/** Text that cannot be read in full. */
export function findTextFaults(): string[] {
  const boxes = listElements('[dir=auto]:not(textarea)')
    .filter((element) => element.firstChild instanceof Text && getName(element) !== '')
    .map((element) => ({
      element,
      lines: getLineRects(element.childNodes[0]),
      container: findContainer(element),
    }));
  return boxes.flatMap((box) => {
    const { element, container } = box;
    return describeFaults(element, {
      truncated: isTruncated(box),
      clipped: isOutside(element, container),
      'outside its control': isOutside(element, element.closest(CONTROL_SELECTOR) ?? element),
      'broken word': hasBrokenWord(element.childNodes[0]),
      'tiny text': parseFloat(getComputedStyle(element).fontSize) < MIN_FONT_SIZE,
      overlapping: boxes.some((other) => areBoxesOverlapping(box, other)),
    });
  });
}
