import type { Chance } from '../chance'
import { lamp, tree } from './props'
import { GROUND, HEIGHT, line, mirrored, oval, placed, rect, repeat, shape, wash, WIDTH } from './shapes'

interface Light {
  sky: string[]
  towers: string[]
  window: string
  asphalt: string[]
}

const DAY: Light = {
  sky: ['#8CC4EA', '#E6F3F8'],
  towers: ['#BAD3E4', '#8FAFC9'],
  window: '#E6F3F8',
  asphalt: ['#7C8490', '#5A626F'],
}
const DUSK: Light = {
  sky: ['#E98F72', '#FDE3B0'],
  towers: ['#DFA08F', '#A5707C'],
  window: '#FFE6B0',
  asphalt: ['#7D6F7A', '#544E5E'],
}
const NIGHT: Light = {
  sky: ['#141F40', '#46558C'],
  towers: ['#34426F', '#1E294D'],
  window: '#FFD98A',
  asphalt: ['#434B66', '#2A3046'],
}

const LEAVES = [
  ['#3F7F55', '#5DA068'],
  ['#5E8C42', '#83AE55'],
  ['#C8702E', '#E59A3C'],
]
const BRICKS = ['#B5573C', '#9A4A3A', '#C98B5B', '#BDB4A3', '#8A6A5A', '#D2A679']
const ACCENTS = ['#D9622B', '#1F7A80', '#D9A21E', '#3566A8', '#8E3B5E', '#3F8257']
const STONE = '#F1EADC'
const GLASS = '#3C5670'

const floor = (colours: string[]): string => wash(GROUND, HEIGHT - GROUND, colours)

const skyline = ({ between }: Chance, { sky, towers, window }: Light): string =>
  wash(0, GROUND, sky) +
  placed(between(120, 840), between(52, 70), 0.8, oval(0, 0, 52, '#FFFFFF22'), oval(0, 0, 32, '#FFF6DC')) +
  repeat(13, (index) => {
    const [x, top] = [index * 76 - 10, between(90, 230)]
    const masts = top < 115 ? line(`M${x + 24} ${top}v-52m20 52v-44`, towers[0], 3) : ''
    return masts + rect(x + 12, top - 16, 44, 20, towers[0]) + rect(x, top, 68, GROUND - top, towers[0])
  }) +
  repeat(10, (index) => {
    const [x, top] = [index * 100 - between(0, 24), between(170, 280)]
    const pane = (at: number): string =>
      between(0, 2) ? rect(x + 11 + (at % 4) * 17, top + 14 + Math.floor(at / 4) * 22, 8, 11, `${window}B0`) : ''
    return rect(x, top, 82, GROUND - top, towers[1]) + repeat(32, pane)
  })

const sash = (x: number, y: number): string =>
  rect(x - 4, y - 8, 46, 70, STONE, 2) + rect(x, y, 38, 27, GLASS) + rect(x, y + 30, 38, 27, '#587793')

const house = ({ pick, between }: Chance): string => {
  const top = -between(250, 290)
  return [
    rect(-120, top, 240, -top, pick(BRICKS)),
    repeat(17, (row) => rect(-120, -14 * (row + 1), 240, 1.5, '#00000012')),
    rect(-128, top - 8, 256, 16, STONE, 2),
    repeat(12, (index) => rect(-114 + index * 20, top + 8, 8, 8, STONE)),
    repeat(3, (index) => sash(-92 + index * 73, -215)),
    repeat(2, (index) => sash(-19 + index * 73, -115)),
    rect(-100, -124, 56, 124, STONE, 2),
    rect(-94, -116, 44, 96, pick(ACCENTS), 2),
  ].join('')
}

const shutter = (colour: string): string =>
  rect(-98, -128, 196, 128, STONE) +
  rect(-90, -120, 180, 120, colour) +
  repeat(5, (row) => rect(-90, -100 + row * 20, 180, 2, '#00000026'))

const driveway = (chance: Chance): string =>
  [
    skyline(chance, chance.pick([DAY, DAY, DUSK])),
    placed(chance.pick([370, 590]), GROUND, 1.3, tree(chance.pick(LEAVES))),
    repeat(60, (index) => rect(index * 16, 290, 15, 70, '#B98F63', 3)),
    placed(
      480,
      GROUND,
      1,
      shape('M-124 0V-146L0-204 124-146V0Z', '#DDD2BE'),
      line('M-136-142 0-206 136-142', '#4B4543', 12),
      oval(0, -162, 13, GLASS),
      shutter(chance.pick(ACCENTS)),
    ),
    placed(180, GROUND, '-1 1', house(chance)),
    placed(780, GROUND, 1, house(chance)),
    floor(['#8DB56B', '#5F9552']),
    placed(
      480,
      GROUND,
      1,
      shape('M-112 0H112L262 240H-262Z', '#8F8E8C'),
      mirrored(
        line('M112 2 262 242', '#D8D3C8', 7),
        repeat(5, (index) => oval(306 + index * 42, 2, chance.between(26, 34), LEAVES[0][index % 2])),
        repeat(4, (index) =>
          placed(
            176 + index * 46,
            40 + index * 52,
            0.8 + index * 0.2,
            oval(0, 0, 28, LEAVES[0][0], 20),
            repeat(6, () =>
              oval(
                chance.between(-18, 18),
                chance.between(-14, 6),
                3.5,
                chance.pick(['#FFE08A', '#FFFFFF', '#F5A3A8']),
              ),
            ),
          ),
        ),
      ),
    ),
  ].join('')

const garage = (chance: Chance): string => {
  const accent = chance.pick(ACCENTS)
  return [
    wash(
      0,
      GROUND,
      chance.pick([
        ['#BFC3C6', '#E9E9E5'],
        ['#CDC3B4', '#F1EADC'],
      ]),
    ),
    rect(0, 232, WIDTH, 62, accent),
    rect(0, 302, WIDTH, 8, accent),
    repeat(12, (index) => line(`M${30 + index * 80} 250l14 13-14 13`, '#FFFFFF70', 6)),
    rect(0, 0, WIDTH, 126, '#565C66'),
    rect(0, 112, WIDTH, 24, '#747A83'),
    line('M0 154H960M0 166H960', '#B5483A', 4),
    floor(['#858B94', '#565C66']),
    placed(
      480,
      0,
      1,
      shape('M-66 76H66L190 360H-190Z', '#FFFFFF24'),
      rect(-70, 66, 140, 11, '#FFFBE8', 5),
      mirrored(
        shape('M132 136H180V112L330 0H236L132 112Z', '#454A53'),
        rect(330, 66, 130, 11, '#FFFBE8', 5),
        rect(132, 136, 48, 244, '#F5F4F0'),
        rect(132, 200, 48, 94, accent),
        rect(132, 332, 48, 48, '#F2C230'),
        repeat(2, (index) => shape(`M132 ${346 + index * 22}l48-14v11l-48 14Z`, '#2F353F')),
        rect(132, 136, 9, 244, '#00000020'),
      ),
    ),
  ].join('')
}

const hotel = (chance: Chance): string => {
  const accent = chance.pick(['#7A2638', '#1F4F4A'])
  return [
    wash(0, GROUND, ['#D9C7A8', '#EBDDC4']),
    repeat(11, (index) => sash(31 + index * 86, 36)),
    rect(0, 122, WIDTH, 12, STONE),
    repeat(
      7,
      (index) =>
        shape(`M${30 + index * 136} 336V214a42 42 0 0 1 84 0V336Z`, '#F8D48C') +
        line(`M${72 + index * 136} 172V336m-42 0V214a42 42 0 0 1 84 0V336ZM${30 + index * 136} 222h84`, '#5A4636', 4),
    ),
    floor(DUSK.asphalt),
    rect(0, GROUND - 10, WIDTH, 20, '#CFC6B8'),
    placed(
      480,
      0,
      1,
      shape('M-150 128H150L200 186H-200Z', accent),
      repeat(10, (index) => oval(-180 + index * 40, 188, 20, accent)),
      rect(-200, 183, 400, 4, '#E3B95C'),
      mirrored(
        rect(186, 196, 6, 160, '#C79A3C'),
        rect(134, 290, 4, 40, '#54402F'),
        oval(136, 276, 28, LEAVES[0][0]),
        shape('M116 324h40l-6 36H122Z', '#38414F'),
      ),
    ),
  ].join('')
}

const lotIn = (chance: Chance, light: Light): string => {
  const leaves = light === NIGHT ? ['#1D3F45', '#285553'] : chance.pick(LEAVES)
  return [
    skyline(chance, light),
    repeat(4, (index) =>
      placed([50, 215, 735, 900][index] + chance.between(-30, 30), GROUND, chance.between(65, 95) / 100, tree(leaves)),
    ),
    repeat(25, (index) => oval(index * 40, 352, chance.between(24, 32), leaves[index % 2])),
    floor(light.asphalt),
    rect(0, GROUND - 2, WIDTH, 11, light === NIGHT ? '#6A7390' : '#D8D3C8'),
    placed(350, GROUND + 4, 1, lamp(light !== DAY)),
  ].join('')
}

const yard = (chance: Chance): string => {
  const accent = chance.pick(ACCENTS)
  return [
    skyline(chance, DAY),
    rect(0, 150, WIDTH, 210, chance.pick(BRICKS)),
    rect(0, 142, WIDTH, 12, '#4B4543'),
    repeat(20, (index) => rect(8 + index * 48, 172, 34, 30, GLASS, 2)),
    repeat(3, (index) => placed(190 + index * 290, GROUND, 1, shutter(accent))),
    floor(DAY.asphalt),
  ].join('')
}

export const BACKDROPS = {
  driveway,
  garage,
  hotel,
  yard,
  lot: (chance: Chance): string => lotIn(chance, chance.pick([DAY, DUSK])),
  night: (chance: Chance): string => lotIn(chance, NIGHT),
}

export type Scene = keyof typeof BACKDROPS
