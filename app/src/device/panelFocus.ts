/** Only a browser's Tab key needs holding. */
export function keepFocusInPanel(): () => void {
  return () => {};
}
