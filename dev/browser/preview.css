/*
 * In a browser, React Navigation hides a covered screen with `display: none`.
 * FlashList would then measure its rows as 0 high and render all of them.
 */
div[style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
