/**
 * The mark: an ink horseshoe arch on a lime tile, with a lime arrow going on
 * through it. The app, the console, PDFs and launcher icons all draw from this.
 */
export const logoMark = {
  size: 48,
  tileRadius: 14,
  arch: 'M16.5 40a1.5 1.5 0 0 1-1.5-1.5V29c-2.3-2-3.5-4.6-3.5-7.4 0-6.2 5.6-9.4 11.6-13.8a1.5 1.5 0 0 1 1.8 0c6 4.4 11.6 7.6 11.6 13.8 0 2.8-1.2 5.4-3.5 7.4v9.5a1.5 1.5 0 0 1-1.5 1.5z',
  /** A stroke with round caps and joins. */
  arrow: 'M24 33V18.5m-5 5 5-5 5 5',
  arrowWidth: 3,
} as const;
