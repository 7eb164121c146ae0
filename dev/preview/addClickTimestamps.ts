/** On a phone, a press made by touch has `nativeEvent.timestamp`. In a browser, `nativeEvent` is the DOM click. */
export function addClickTimestamps(): void {
  addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer) Object.assign(event, { timestamp: event.timeStamp });
    },
    true,
  );
}
