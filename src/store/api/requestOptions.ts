/** Keeps a mutation's response out of the Redux state. */
export const UNTRACKED = { track: false };
