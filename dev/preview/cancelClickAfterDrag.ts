const MAX_CLICK_DISTANCE = 10;

/** A phone cancels a press once the finger drags. A mouse still clicks, which would open a swiped row. */
export function cancelClickAfterDrag(): void {
  let startX = 0;
  addEventListener('pointerdown', (event) => (startX = event.clientX), true);
  addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE) event.stopPropagation();
    },
    true,
  );
}
