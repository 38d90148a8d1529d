/*
 * A phone keeps the layout of a screen that is out of sight. In a browser the navigators throw it away with
 * `display: none`, so this hides such a screen in a way that keeps it.
 */
#root [style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/*
 * On a phone only fields and `selectable` text can be selected. In a browser any click leaves a caret, which it then
 * looks for through every covered screen, twice a frame.
 */
#root {
  user-select: none;
}
