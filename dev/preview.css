/* A phone has no scroll bars that take up width, and no resize handle on a text field. */
* {
  scrollbar-width: none;
}

#root textarea {
  resize: none;
}

/* The browser's view capture finds text baselines with an inline image, which Tailwind resets. */
body > div > img {
  display: inline;
}
