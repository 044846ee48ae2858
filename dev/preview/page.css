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

/* The preview has the bars of iOS, so it draws the switch of iOS too: a track, then a thumb. */
:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > div:nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
    background: light-dark(#d9d9dc, #3e3e40) !important;
  }

  > div:nth-child(2) {
    top: 2px;
    left: 2px;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    background: white !important;
  }

  &:has(:checked) > div:nth-child(1) {
    background: light-dark(#1a5fd0, #5c9bff) !important;
  }

  &:has(:checked) > div:nth-child(2) {
    left: 22px;
  }
}
