/** Runs in the page. Lists controls under 44 points, and text that is cut off without an ellipsis. */
export function listLayoutDefects() {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1;
  const CONTROL_SELECTOR = "button, [role=button], [role=radio], [role=checkbox], [role=tab]";

  const isExposed = (element: Element) =>
    element.checkVisibility() && element.closest("[aria-hidden=true]") === null;
  const describeElement = (element: Element) =>
    JSON.stringify(element.getAttribute("aria-label") ?? element.textContent);

  function isInHorizontalScroller(element: Element | null) {
    if (element === null) {
      return false;
    }
    const isScroller = ["auto", "scroll"].includes(getComputedStyle(element).overflowX);
    return isScroller || isInHorizontalScroller(element.parentElement);
  }

  const smallControls = [...document.querySelectorAll(CONTROL_SELECTOR)]
    .filter(isExposed)
    .map((element) => ({ element, box: element.getBoundingClientRect() }))
    .filter(({ box }) => Math.min(box.width, box.height) < MIN_TARGET_SIZE - TOLERANCE)
    .map(({ element, box }) => `${describeElement(element)} is ${box.width} by ${box.height}`);

  // react-native-web gives every Text the dir attribute.
  const clippedTexts = [...document.querySelectorAll("div[dir], h1[dir]")]
    .filter((element) => isExposed(element) && !isInHorizontalScroller(element))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const hasEllipsis = getComputedStyle(element).textOverflow === "ellipsis";
      const overflowsItself = !hasEllipsis && element.scrollWidth > element.clientWidth + TOLERANCE;
      return overflowsItself || left < -TOLERANCE || right > innerWidth + TOLERANCE;
    })
    .map((element) => `${describeElement(element)} overflows`);

  return [...smallControls, ...clippedTexts];
}
