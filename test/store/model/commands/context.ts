import { getLocalParts, shiftDate } from '../calendar';

export function getDate({ phone, input }) {
  return shiftDate(getLocalParts(phone.clock.timestamp).date, input.daysAhead);
}

/** Wraps a command that needs an existing item. It does nothing when there is none. */
export function withItem(runCommand) {
  return (context) => {
    const item = context.model.items[context.input.index % context.model.items.length];
    return item && runCommand(context, item);
  };
}
