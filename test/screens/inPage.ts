/** Resolves when the page has stopped changing. */
export const settled = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        let timer;
        const restart = () => {
          clearTimeout(timer);
          timer = setTimeout(() => resolve(observer.disconnect()), 250);
        };
        const observer = new MutationObserver(restart);
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
        restart();
      }),
  );

/** A browser has no text-size setting, so this scales type as a phone at 200% would, by each component's own props. */
export function doubleTextSize() {
  function growthOf(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    for (; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return 2;
  }

  const scaled = new WeakSet();
  new MutationObserver(() => {
    const fresh = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input')].filter(
      (element) => !scaled.has(element),
    );
    const sizes = fresh.map((element) => [
      parseFloat(getComputedStyle(element).fontSize),
      parseFloat(getComputedStyle(element).lineHeight),
    ]);
    fresh.forEach((element, index) => {
      const [size, lineHeight] = sizes[index];
      const growth = growthOf(element);
      scaled.add(element);
      if (size >= 22 && element.tagName === 'INPUT') element.style.zoom = growth;
      else
        Object.assign(element.style, {
          fontSize: `${size * growth}px`,
          lineHeight: `${lineHeight * growth}px`,
        });
    });
  }).observe(document, { subtree: true, childList: true });
}

/** The visible text that runs out of its own box, its parent's or the screen. An ellipsis is on purpose. */
export function clippedText() {
  const sticksOut = (element) => {
    const box = element.getBoundingClientRect();
    const parent = element.parentElement.getBoundingClientRect();
    if (box.width === 0) return false;
    const overflows =
      getComputedStyle(element).textOverflow !== 'ellipsis' && element.scrollWidth > element.clientWidth + 2;
    return (
      overflows ||
      box.left < -1 ||
      box.right > Math.min(innerWidth, parent.right) + 1 ||
      box.bottom > parent.bottom + 1
    );
  };
  return [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
    .filter(sticksOut)
    .map((element) => element.textContent);
}
