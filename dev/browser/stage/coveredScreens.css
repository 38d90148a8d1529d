/*
 * A phone keeps the layout of a screen that is out of sight. In a browser the navigators throw it away with
 * `display: none`, so this hides such a screen in a way that keeps it.
 */
#root [style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
