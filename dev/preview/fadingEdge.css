/* Imitates the fadingEdgeLength of a ScrollView, which fades an edge that has content beyond it. */
[data-testid='lyrics-viewport'][class*='overflowY'] {
  mask-image: linear-gradient(
    transparent,
    black var(--fade-top),
    black calc(100% - var(--fade-bottom)),
    transparent
  );
  animation:
    fade-top linear both,
    fade-bottom linear both;
  animation-timeline: scroll(self);
  animation-range:
    0 32px,
    calc(100% - 32px) 100%;
}

@property --fade-top {
  syntax: '<length>';
  inherits: false;
  initial-value: 0;
}

@property --fade-bottom {
  syntax: '<length>';
  inherits: false;
  initial-value: 0;
}

@keyframes fade-top {
  to {
    --fade-top: 32px;
  }
}

@keyframes fade-bottom {
  from {
    --fade-bottom: 32px;
  }
}
