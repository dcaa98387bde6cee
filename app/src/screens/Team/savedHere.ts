/** The ids of the teams that this phone's editor has saved since the app started. */
export const teamsSavedHere = new Set<string>();
