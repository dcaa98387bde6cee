/** A phone's key dims as it is touched, and stays so for a moment. */
export const PRESS_TIMING = {};
