import { mergeRanges, overlaps, peakOverlap, subtractRanges } from '@baylet/rules'
import fc from 'fast-check'
import { countCovering, forAll, smallRange } from './generated'

const pointsOf = (ranges) => Array.from({ length: 60 }, (_, time) => time).filter((time) => countCovering(ranges, time))

test('two ranges overlap if they share a moment, and the end is not part of a range', () =>
  forAll(smallRange, smallRange, (a, b) => overlaps(a, b) === pointsOf([a]).some((time) => countCovering([b], time))))

test('merging covers the same moments with ranges that are sorted and apart', () =>
  forAll(fc.array(smallRange), (ranges) => {
    const merged = mergeRanges(ranges.map(Object.freeze))
    expect(pointsOf(merged)).toEqual(pointsOf(ranges))
    expect(merged.slice(1).every(({ start }, index) => start > merged[index].end)).toBe(true)
  }))

test('subtracting leaves the moments that no hole covers', () =>
  forAll(smallRange, fc.array(smallRange), (whole, holes) => {
    const left = pointsOf([whole]).filter((time) => !countCovering(holes, time))
    expect(pointsOf(subtractRanges(whole, holes))).toEqual(left)
  }))

test('the peak is the most ranges on any one moment', () =>
  forAll(smallRange, fc.array(smallRange), (within, ranges) => {
    expect(peakOverlap(within, ranges)).toBe(Math.max(...pointsOf([within]).map((time) => countCovering(ranges, time))))
  }))
