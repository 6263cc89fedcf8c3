export const PPQ_CHOICES: readonly number[] = [24, 48, 96, 192, 240, 384, 480, 960, 1920];
export const DENOMINATORS: readonly number[] = [1, 2, 4, 8, 16, 32];

export const MAX_BARS = 9999;
export const MAX_NUMERATOR = 32;

export const MIN_BPM = 20;
export const MAX_BPM = 400;
export const MIN_USUAL_BPM = 40;
export const MAX_USUAL_BPM = 300;

// Text lengths count code points.
export const MAX_PROJECT_NAME = 80;
export const MAX_MARKER_NAME = 60;
export const MAX_NOTE = 2000;

// What a new project starts with, and what times a damaged one that lacks its own.
export const DEFAULT_BPM = 120;
export const DEFAULT_METER = { numerator: 4, denominator: 4 } as const;
