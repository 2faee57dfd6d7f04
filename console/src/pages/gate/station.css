/* What the full screen covers must not take the focus either. */
#root:has(.station-cover) {
  visibility: hidden;
}

.station-cover {
  visibility: visible;
}

@keyframes run-out {
  to {
    width: 0;
  }
}
