/** Reanimated skips its animations when the system asks for reduced motion. */
export const TRANSITION = { duration: 220 };

/** How long a ticked row stays in place. It outlasts a double tap. */
export const TICK_HOLD_MS = 700;
