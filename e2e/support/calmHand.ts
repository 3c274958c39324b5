/**
 * Runs in the page, and makes Playwright tap as a calm person does: never twice on one spot in a moment, and only
 * on a control that has stood long enough to be read. Playwright waits for as long as a click could not reach its
 * target, so a journey is slowed only where the app would have ignored it. A `hasty` device goes without.
 */
export function calmHand() {
  const [READING_MS, DOUBLE_TAP_MS, SPOT] = [470, 650, 64];
  const GUARDED = '[data-testid^="means "]';
  const timers = new WeakMap();

  function waitToRead(control) {
    control.setAttribute('data-unread', '');
    clearTimeout(timers.get(control));
    requestAnimationFrame(() => {
      clearTimeout(timers.get(control));
      timers.set(
        control,
        setTimeout(() => control.removeAttribute('data-unread'), READING_MS),
      );
    });
  }

  const within = (node, selector) =>
    node instanceof Element
      ? [node, ...node.querySelectorAll(selector)].filter((each) => each.matches(selector))
      : [];

  new MutationObserver((changes) => {
    for (const { type, target, addedNodes, removedNodes } of changes) {
      const isUncovered = [...removedNodes].some((node) => within(node, '[aria-modal]').length > 0);
      const hasShifted = type === 'attributes' && target.matches('[data-testid^="frame "]');
      const changed =
        isUncovered || hasShifted ? [document.body] : type === 'attributes' ? [target] : [...addedNodes];
      changed.flatMap((node) => within(node, GUARDED)).forEach(waitToRead);
    }
  }).observe(document, { subtree: true, childList: true, attributeFilter: ['data-testid'] });

  const rule = new CSSStyleSheet();
  rule.replaceSync('html body [data-unread], html body [data-unread] * { pointer-events: none !important }');
  document.adoptedStyleSheets = [rule];

  function liftFinger({ clientX, clientY, detail }) {
    if (detail === 0) return;
    const finger = document.documentElement.appendChild(document.createElement('div'));
    finger.style.cssText = `position: fixed; z-index: 2147483647; width: ${SPOT}px; height: ${SPOT}px;
      left: ${clientX - SPOT / 2}px; top: ${clientY - SPOT / 2}px`;
    setTimeout(() => finger.remove(), DOUBLE_TAP_MS);
  }
  addEventListener('click', liftFinger, true);
}

/** Before a hotkey or a raw touch, which Playwright does not hold back. */
export const hasRead = (page) => page.waitForFunction(() => !document.querySelector('[data-unread]'));
