/** The source of business time. SQL receives its value as a parameter and never calls `now()`. */
export type Clock = { getCurrentTime(): Date };

export const systemClock: Clock = { getCurrentTime: () => new Date() };
