import type { SpotType } from '@baylet/types'
import { type Chance, chanceOf } from '../chance'
import { BACKDROPS, type Scene } from './backdrops'
import * as props from './props'
import { HEIGHT, line, placed, repeat, shape, WIDTH } from './shapes'

export interface Subject {
  seed: string
  scene: Scene
  type: SpotType
}

const BAYS: Record<SpotType, { paint: string; symbol(colour: string): string; neighbour(chance: Chance): string }> = {
  car: { paint: '#FFFFFF14', symbol: props.parkingSymbol, neighbour: props.car },
  ev: { paint: '#2A9463', symbol: props.boltSymbol, neighbour: props.car },
  disabled: { paint: '#2B6FBF', symbol: props.wheelchairSymbol, neighbour: props.car },
  motorbike: { paint: '#FFFFFF14', symbol: props.motorbikeSymbol, neighbour: props.motorbike },
  truck: { paint: '#C98F1F', symbol: props.parkingSymbol, neighbour: props.van },
}

const [HORIZON, BACK, FRONT] = [170, 388, 566]

/** Where a line on the ground, so many bays from the middle, crosses the height `y`. */
const across = (bays: number, y: number): number => WIDTH / 2 + bays * (y - HORIZON) * 0.9

const point = (bays: number, y: number): string => `${across(bays, y)} ${y}`

/** An SVG of the empty bay, seen from the lane. */
export const drawSpot = ({ seed, scene, type }: Subject): string => {
  const { paint, symbol, neighbour } = BAYS[type]
  const chance = chanceOf(`${seed} ${type}`)
  const outline = `M${point(-0.5, FRONT)} ${point(-0.5, BACK)} ${point(0.5, BACK)} ${point(0.5, FRONT)}`
  const row = [
    line(
      `M0 ${BACK}H${WIDTH}${repeat(6, (index) => `M${point(index - 2.5, BACK)} ${point(index - 2.5, FRONT)}`)}`,
      '#FFFFFF80',
      5,
    ),
    ...chance
      .pick([[-1, 1], [-1, 1], [-1], [1]])
      .map((side) => placed(across(side, 500), 500, 1.08, neighbour(chance))),
  ]

  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">`,
    BACKDROPS[scene](chanceOf(seed)),
    shape(outline, paint),
    line(outline, '#FFFFFF', 7),
    placed(WIDTH / 2, 474, '1.35 0.85', symbol('#FFFFFF')),
    type === 'ev' ? placed(across(scene === 'driveway' ? 0.7 : 0, BACK), BACK - 8, 1, props.charger()) : '',
    type === 'ev' || scene === 'driveway' ? '' : placed(WIDTH / 2, BACK - 10, 1, props.signpost(symbol('#FFFFFF'))),
    ...(scene === 'driveway' ? [] : row),
    '</svg>',
  ].join('')
}
