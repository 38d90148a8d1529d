/** A field that has gone leaves its caret behind, which a browser then looks for through the whole page, twice a frame. */
export const dropStrayCaret = (): void => {
  if (!document.activeElement?.matches('input, textarea')) {
    getSelection()?.removeAllRanges()
  }
}
