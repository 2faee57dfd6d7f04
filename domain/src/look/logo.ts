/**
 * The mark: an ink horseshoe arch on a lime tile, with a lime arrow going on
 * through it. The app, the console, PDFs and launcher icons all draw from this.
 */
export const logoMark = {
  size: 48,
  tileRadius: 14,
  arch: 'M13.5 40a1.5 1.5 0 0 1-1.5-1.5V32a1 1 0 0 1 1-1h2.4a12 12 0 0 1-4.4-9.3c0-6.6 5.6-10.7 12.2-14.2a1.7 1.7 0 0 1 1.6 0C31.4 11 37 15.1 37 21.7a12 12 0 0 1-4.4 9.3H35a1 1 0 0 1 1 1v6.5a1.5 1.5 0 0 1-1.5 1.5z',
  /** A stroke with round caps and joins. */
  arrow: 'M24 34V17.5m-5 5 5-5 5 5',
  arrowWidth: 3,
} as const;

/** "douz" in one round-ended stroke, on the same 48 units as the mark. */
export const wordmark = {
  width: 90,
  path: 'M20.5 11v24M20.5 26.5a8.5 8.5 0 1 0-17 0 8.5 8.5 0 1 0 17 0M45.5 26.5a8.5 8.5 0 1 0-17 0 8.5 8.5 0 1 0 17 0M53 18v10a7 7 0 0 0 14 0V18M75 18h12L75 35h12',
  strokeWidth: 5,
} as const;
