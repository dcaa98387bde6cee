/** A browser reads out an alert or a status by its role. */
export function useSpoken(_text?: string, _subject?: unknown): void {}
