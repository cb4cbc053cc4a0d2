/* On a phone, pointerEvents "none" covers the whole subtree. */
[data-testid="toast-layer"] * {
  pointer-events: none !important;
}

/* On a phone, a SafeAreaView is padded only where it overlaps an inset. */
[data-testid="toast-layer"] > div > div {
  padding: 0;
}
