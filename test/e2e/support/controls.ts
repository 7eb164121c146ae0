// These functions run in the page.

/**
 * Defines `window.listControls`, which returns the enabled, uncovered controls in document order. Controls with
 * the same role and styles count once if they are options of a choice or items of a list.
 */
export function installControlLister() {
  const MIN_LIST_LENGTH = 4;

  window.listControls = () => {
    const elements = [
      ...document.querySelectorAll('[role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]'),
    ]
      .filter((element) => element.checkVisibility({ visibilityProperty: true }))
      .filter((element) => !element.closest('[aria-hidden=true], [aria-disabled=true]'));
    const groups = Object.groupBy(elements, (element) => `${element.role} ${element.className}`);
    return Object.values(groups)
      .flatMap((group) =>
        group[0].role === 'button' && group.length < MIN_LIST_LENGTH ? group : group.slice(0, 1),
      )
      .map((element) => ({ element, key: `${element.role} ${element.ariaLabel.split(/[,:·]/)[0]}` }));
  };
}

/**
 * Sets `window.lastClickChangedDom`. React commits a click's updates before the next listener on its root runs,
 * and no timer can run between the two listeners, so a change is the click's own.
 */
export function installClickObserver() {
  addEventListener(
    'click',
    () => {
      const root = document.getElementById('root');
      const htmlBefore = root.innerHTML;
      root.addEventListener('click', () => (window.lastClickChangedDom = root.innerHTML !== htmlBefore), {
        once: true,
      });
    },
    true,
  );
}

export function listControlKeys() {
  return window.listControls().map(({ key }) => key);
}

/** Scrolls the control into view and returns its centre, or null if it is gone. */
export function findControlPoint(key) {
  const element = window.listControls().find((control) => control.key === key)?.element;
  if (!element) return null;
  element.scrollIntoViewIfNeeded();
  const { x, y, width, height } = element.getBoundingClientRect();
  const point = { x: x + width / 2, y: y + height / 2 };
  return element.contains(document.elementFromPoint(point.x, point.y)) ? point : null;
}

/** Resolves when the DOM has not changed for two frames, or after 15 frames of a longer animation. */
export async function waitForStableDom() {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  for (let frame = 0; frame < 15 && stableFrameCount <= 2; frame += 1) {
    await new Promise(requestAnimationFrame);
    stableFrameCount += 1;
  }
  observer.disconnect();
}
