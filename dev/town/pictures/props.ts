import type { Chance } from '../chance'
import { line, mirrored, oval, placed, rect, repeat, shape } from './shapes'

// Each prop stands with its bottom centre on the origin, and each symbol is centred on it.

const PAINTS = ['#D9532C', '#2F6F9F', '#F2EEE6', '#E3B23C', '#3D7D6B', '#8E3B46', '#A9B8C4', '#3B4A63']
const RUBBER = '#22262D'

export const parkingSymbol = (colour: string): string => line('M-22 46V-46H6a26 26 0 0 1 0 52H-22', colour, 17)

export const boltSymbol = (colour: string): string => shape('M14-58-34 10H-4L-14 58 34-12H4Z', colour)

export const wheelchairSymbol = (colour: string): string =>
  oval(-10, -48, 11, colour) + line('M-10-32-6 10H24L38 42 48 38M-8-12H18M-24-10A33 33 0 1 0 21 31', colour, 10)

export const motorbikeSymbol = (colour: string): string =>
  mirrored(line('M42 4a20 20 0 1 0 .1 0', colour, 9)) +
  line('M42 24 20-36H6', colour, 8) +
  shape('M-58-20-14-12Q2-30 26-16L8 24H-18L-26 2-58-8Z', colour)

export const car = ({ pick }: Chance): string => {
  const [paint, roof] = [pick(PAINTS), pick([-150, -158, -172])]
  return [
    oval(0, -4, 122, '#00000038', 15),
    mirrored(rect(60, -40, 32, 42, RUBBER, 9), rect(88, -118, 24, 15, paint, 6)),
    shape(`M-90-96-72 ${roof + 16}q5-16 24-16H48q19 0 24 16L90-96Z`, paint),
    shape(`M-73-104-61 ${roof + 21}q3-10 14-10H47q11 0 14 10L73-104Z`, '#27384A'),
    shape(`M-30-104-2 ${roof + 11}h26L-4-104Z`, '#FFFFFF1F'),
    rect(-100, -102, 200, 80, paint, 22),
    rect(-84, -99, 168, 5, '#FFFFFF38', 3),
    rect(-101, -46, 202, 26, '#2F353F', 12),
    mirrored(rect(52, -86, 42, 17, '#A81F24', 7), rect(56, -81, 14, 7, '#FFD9B0', 3)),
    rect(-26, -73, 52, 20, '#00000030', 4),
    rect(-24, -71, 48, 16, '#FFFFFF', 3),
  ].join('')
}

export const van = ({ pick }: Chance): string =>
  [
    oval(0, -4, 128, '#00000038', 15),
    mirrored(rect(52, -40, 46, 42, RUBBER, 9)),
    rect(-106, -250, 212, 216, '#ECE9E2', 12),
    rect(-106, -150, 212, 34, pick(PAINTS)),
    mirrored(
      line('M0-236H92V-58H0Z', '#00000030', 3),
      rect(8, -104, 6, 26, RUBBER, 3),
      rect(95, -96, 9, 34, '#C2302F', 3),
    ),
    rect(-110, -46, 220, 20, '#2F353F', 6),
  ].join('')

export const motorbike = ({ pick }: Chance): string =>
  [
    oval(0, -2, 56, '#00000038', 10),
    rect(-15, -74, 30, 76, RUBBER, 14),
    mirrored(line('M0-140 50-146M32-146 42-170', RUBBER, 7), oval(44, -175, 11, '#C9D3DB', 8)),
    rect(-37, -134, 74, 82, pick(PAINTS), 28),
    rect(-26, -138, 52, 34, '#2F353F', 15),
    rect(-17, -94, 34, 12, '#A81F24', 6),
    rect(-14, -74, 28, 18, '#FFFFFF', 3),
    oval(30, -40, 10, '#C9D3DB'),
  ].join('')

export const tree = ([shade, leaf]: string[]): string =>
  oval(-38, -130, 48, shade) +
  oval(40, -138, 50, shade) +
  oval(0, -182, 58, leaf) +
  oval(-22, -142, 40, leaf) +
  line('M0 0V-132M0-78 26-112M0-98-20-122', '#54402F', 9)

export const lamp = (lit: boolean): string =>
  (lit ? shape('M34-262H66L170 60H-70Z', '#FFE9A824') : '') +
  line('M0 0V-250q0-18 18-18H56', '#38414F', 7) +
  rect(30, -268, 40, 10, lit ? '#FFE9A8' : '#38414F', 5)

export const charger = (): string =>
  line('M22-70q30 0 28 34t-18 14V-50', RUBBER, 5) +
  rect(-26, -126, 52, 126, '#F7F7F4', 11) +
  rect(-18, -116, 36, 52, '#1E8A5A', 7) +
  placed(0, -90, 0.33, boltSymbol('#FFFFFF')) +
  repeat(3, (index) => rect(-14 + index * 10, -52, 8, 5, '#1E8A5A', 2)) +
  rect(-30, -8, 60, 10, '#38414F', 3)

export const signpost = (symbol: string): string =>
  rect(-3, -90, 6, 90, '#4A5361') +
  rect(-29, -142, 58, 58, '#FFFFFF', 9) +
  rect(-26, -139, 52, 52, '#1F62B0', 7) +
  placed(0, -113, 0.33, symbol)
