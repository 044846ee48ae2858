html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* Under `display: none`, FlashList measures rows as 0 high and mounts them all. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone draws neither focus rings around text inputs nor scroll bars. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* A multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A phone never scrolls a clipped view, such as the one around a bottom sheet. */
[role='dialog'] [style*='overflow: hidden'] {
  overflow: clip !important;
}
