// The mark is a car seen from above, in a bay whose painted line is a "b". All paths are on a grid 100 high.

export const LINE_WIDTH = 11

export const BAY = 'M22 6V94H58a20 20 0 0 0 20 -20V46'

/** The body, then two windows that are cut out of it. */
export const CAR = [
  'M34.5 36c0 -9 5 -13 15.5 -13s15.5 4 15.5 13V73q0 9 -9 9h-13q-9 0 -9 -9z',
  'M38.5 41q11.5 -5 23 0l-2.5 9.5q-9 -2.5 -18 0z',
  'M41 68q9 2 18 0l2 6.5q-11 3.5 -22 0z',
].join('')

export const LETTERS = [
  'M108 45h14a13.5 13.5 0 0 0 0 -27h-14V76h17a15.5 15.5 0 0 0 0 -31z',
  'M195 57a19 19 0 1 0 -38 0a19 19 0 1 0 38 0M195 38V76',
  'M212 38l16.5 37M244 38l-20.5 49q-3 7 -10 7',
  'M261 16V76',
  'M279 56h37a18.5 19 0 1 0 -6 15',
  'M339 24V65q0 11 11 11h3M331 38h21',
].join('')

export const WORDMARK_BOX = { left: 16, width: 344 }
