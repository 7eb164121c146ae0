const MINUTE_MS = 60_000;

export const TIME_COMMANDS = {
  waitInForeground: ({ phone, input }) => phone.clock.advance((input.minutes % 90) * MINUTE_MS),

  async waitInBackground({ phone, input }) {
    await phone.setForeground(false);
    await phone.clock.advance(input.minutes * MINUTE_MS);
    await phone.setForeground(true);
  },

  async waitForNextReminder({ phone, model }) {
    model.expireUndo();
    phone.killApp();
    const next = phone.pending.find(({ fireAt }) => Date.parse(fireAt) > phone.clock.timestamp);
    // Whole minutes, so that no reminder is ever under the scheduler's two-second minimum.
    if (next)
      await phone.clock.advance(
        Math.ceil((Date.parse(next.fireAt) - phone.clock.timestamp) / MINUTE_MS) * MINUTE_MS,
      );
    await phone.launchApp();
  },
};
