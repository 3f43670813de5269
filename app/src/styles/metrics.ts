export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { control: 8, chip: 10, tile: 12, pill: 20, round: 999 } as const;

export const gutter = space.lg;

export const touchTarget = 44;

export const rowHeight = 52;

/** Room at the end of a list for the add button or a floating bar. */
export const floatingClearance = 104;

/** Two taps this close together are one gesture. */
export const doubleTapMs = 500;
