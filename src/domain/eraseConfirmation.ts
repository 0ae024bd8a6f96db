/** Ignores case and surrounding spaces. `expectedWord` is in the app's language. */
export function isEraseConfirmed(typedText: string, expectedWord: string): boolean {
  return typedText.trim().toUpperCase() === expectedWord.toUpperCase();
}
