/** As on a phone. Left alone, a key would not dim for a quick tap. */
export const PRESS_TIMING = { delayPressIn: 0 };
