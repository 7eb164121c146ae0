/** Reanimated skips its animations when the system asks for reduced motion. */
export const TRANSITION = { duration: 220 };
