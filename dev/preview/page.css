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

/* The preview has the bars of iOS, so the input covers React Native Web's switch with that of iOS.
   A `:has()` rule on the parent would slow down every style update, and so the benchmarks. */
input[role='switch'] {
  inset: calc(50% - 15.5px) 0 auto auto !important;
  width: 51px !important;
  height: 31px !important;
  border-radius: 16px;
  background: light-dark(#d9d9dc, #3e3e40);
  opacity: 1 !important;
  appearance: none;

  &::before {
    content: '';
    position: absolute;
    top: 2px;
    left: 2px;
    width: 27px;
    height: 27px;
    border-radius: 50%;
    background: white;
  }

  &:checked {
    background: light-dark(#1a5fd0, #5c9bff);
  }

  &:checked::before {
    left: 22px;
  }
}
