/* A browser scrolls an `overflow: hidden` view to a field that gets focus while a sheet slides in. */
div[role="dialog"] > div {
  overflow: clip !important;
}
