/** The horizontal screen margin in points. Tailwind exposes it as `px-gutter`. */
export const GUTTER = 20;

export const TRANSITION_DURATION_MS = 220;

export const SPRING = { damping: 24, stiffness: 250, mass: 0.8 } as const;
