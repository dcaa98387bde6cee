/** As on a phone. Left alone, a key would not dim for a quick tap, and brighten in the tap's own frame. */
export const PRESS_TIMING = { delayPressIn: 0, delayPressOut: 16 };
