import type { BodyInput, SpotSize, SpotType } from '@baylet/types'
import type { Scene } from '../pictures/backdrops'

/** The labels, as "A1-A6" or one name. */
type Row = [labels: string, type: SpotType, size: SpotSize]

export interface ZonePlan {
  name: string
  address: string
  scene: Scene
  /** Cents an hour for a medium car. */
  rate: number
  description: string
  rows: Row[]
  facts: Partial<BodyInput<'addZone'>>
}

const ROWS: Record<Scene, Row[]> = {
  driveway: [['Drive', 'car', 'medium']],
  garage: [
    ['A1-A4', 'car', 'medium'],
    ['A5', 'disabled', 'large'],
    ['E1', 'ev', 'medium'],
  ],
  hotel: [
    ['H1-H3', 'car', 'large'],
    ['H4', 'ev', 'large'],
    ['H5', 'disabled', 'large'],
  ],
  lot: [
    ['P1-P4', 'car', 'medium'],
    ['M1', 'motorbike', 'small'],
  ],
  night: [['N1-N5', 'car', 'medium']],
  yard: [
    ['T1-T3', 'truck', 'large'],
    ['V1', 'car', 'large'],
  ],
}

const TWO_CARS: Row[] = [
  ['Left', 'car', 'medium'],
  ['Right', 'car', 'small'],
]

const zone = (
  name: string,
  address: string,
  scene: Scene,
  rate: number,
  description: string,
  { rows = ROWS[scene], ...facts }: ZonePlan['facts'] & { rows?: Row[] } = {},
): ZonePlan => ({ name, address, scene, rate, description, rows, facts: { covered: scene === 'garage', ...facts } })

/** The sample host's. They are the nearest to the centre, so a first booking is likely to show on the host's side too. */
export const HOSTED_ZONES = [
  zone(
    'Lake Street Garage',
    '120 W Lake St',
    'garage',
    450,
    'Bright, wide bays under an office building, a short walk from the theaters and the river.',
    {
      stepFree: true,
      heightLimitCm: 210,
      accessNotes: 'Take the ramp on the left. The gate code is 2468.',
      rows: [
        ['A1-A6', 'car', 'medium'],
        ['A7', 'disabled', 'large'],
        ['B1-B2', 'car', 'large'],
        ['E1-E2', 'ev', 'medium'],
        ['M1', 'motorbike', 'small'],
      ],
    },
  ),
  zone(
    'Wabash Hotel Forecourt',
    '420 N Wabash Ave',
    'hotel',
    600,
    'Spare bays at the hotel door, with the front desk staffed day and night.',
    {
      stepFree: true,
      accessNotes: 'Give your plate at the front desk. You keep your keys.',
    },
  ),
  zone(
    'Monroe Courtyard',
    '60 W Monroe St',
    'lot',
    400,
    'A gated courtyard in the middle of the Loop, two blocks from the park.',
    { stepFree: true },
  ),
  zone(
    'Kinzie Coach House',
    '340 W Kinzie St',
    'driveway',
    350,
    'Two places in front of a coach house. Nobody will block you in.',
    {
      rows: TWO_CARS,
      accessNotes: 'Pull right up to the garage door, and keep the sidewalk clear.',
    },
  ),
]

export const FULL_ZONE = zone(
  'Printers Row Drive',
  '720 S Dearborn St',
  'driveway',
  300,
  'Two places behind a loft building, often taken by the month.',
  { rows: TWO_CARS },
)

export const OTHER_ZONES = [
  zone(
    'Streeterville Lower Deck',
    '340 E Erie St',
    'garage',
    550,
    'Two floors down, near the hospitals. The elevator goes to the street.',
    {
      noSignal: true,
      stepFree: true,
      heightLimitCm: 195,
      accessNotes: 'Press 14 on the intercom, then follow the blue arrows down.',
    },
  ),
  zone('Grand Avenue Pier Lot', '540 E Grand Ave', 'lot', 650, 'The closest open lot to the pier and the beach.'),
  zone('Desplaines Commuter Lot', '130 S Desplaines St', 'lot', 325, 'Five minutes on foot from the trains.', {
    stepFree: true,
  }),
  zone(
    'Gallery District Garage',
    '750 N Franklin St',
    'garage',
    475,
    'Heated in winter, right beside the elevated tracks.',
    { heightLimitCm: 205 },
  ),
  zone('Fulton Market Yard', '1000 W Fulton Market', 'yard', 400, 'Loading bays with room for a box truck to turn.', {
    openTime: '05:00',
    closeTime: '22:00',
    accessNotes: 'Back in, and leave the shutters clear.',
  }),
  zone(
    'Greektown Overnight Lot',
    '330 S Green St',
    'night',
    175,
    'An office lot that stands empty at night. Floodlit and fenced.',
    { openTime: '18:00', closeTime: '07:00' },
  ),
  zone('Randolph Row Parking', '700 W Randolph St', 'lot', 425, 'At the quiet end of the restaurant strip.'),
  zone(
    'Gold Coast Carriage Drive',
    '1340 N State Pkwy',
    'driveway',
    500,
    'A private drive on a tree-lined block, with a wall charger.',
    {
      rows: [['Drive', 'ev', 'large']],
      accessNotes: 'The charger starts when you plug in.',
    },
  ),
  zone('Delaware Place Garage', '150 E Delaware Pl', 'garage', 700, 'Residents’ bays, a block from the shops.', {
    heightLimitCm: 200,
    openTime: '06:00',
    closeTime: '23:00',
  }),
  zone('Old Town Driveway', '1520 N Hudson Ave', 'driveway', 250, 'An easy, straight drive near the comedy clubs.'),
  zone('Lincoln Park Two-Flat', '1920 N Cleveland Ave', 'driveway', 275, 'Ten minutes on foot from the zoo.', {
    rows: TWO_CARS,
  }),
  zone('Armitage Side Drive', '1010 W Armitage Ave', 'driveway', 225, 'Free while we are at work.', {
    openTime: '08:00',
    closeTime: '18:00',
  }),
  zone('Goose Island Truck Yard', '1140 N Hickory Ave', 'yard', 275, 'Paved and gated, with no height limit.', {
    accessNotes: 'The padlock code is 7310. Lock the gate behind you.',
  }),
  zone(
    'Larrabee Charging Court',
    '900 N Larrabee St',
    'lot',
    350,
    'A charger at every bay. Charging is in the price.',
    { stepFree: true, rows: [['E1-E4', 'ev', 'medium']] },
  ),
  zone('Noble Square Driveway', '1120 N Noble St', 'driveway', 175, 'Just off the expressway. Best for a small car.', {
    rows: [['Drive', 'car', 'small']],
  }),
  zone(
    'River West Bike Shelter',
    '560 N Milwaukee Ave',
    'garage',
    300,
    'Dry bays with ground anchors. Bring your own chain.',
    { rows: [['M1-M5', 'motorbike', 'small']] },
  ),
  zone(
    'West Town Parking Pad',
    '1650 W Erie St',
    'driveway',
    150,
    'A level concrete pad with a light that comes on by itself.',
    { stepFree: true },
  ),
  zone(
    'Madison Game Night Lot',
    '1640 W Madison St',
    'night',
    500,
    'Walk to the arena, and leave without waiting in line.',
    { openTime: '16:00', closeTime: '01:00' },
  ),
  zone(
    'Little Italy Driveway',
    '1300 W Flournoy St',
    'driveway',
    200,
    'A quiet street between the campus and the park.',
  ),
  zone('Medical District Deck', '900 S Paulina St', 'garage', 300, 'Ground-floor bays beside a level exit.', {
    stepFree: true,
    heightLimitCm: 250,
    rows: [
      ['G1-G3', 'disabled', 'large'],
      ['G4-G6', 'car', 'medium'],
    ],
  }),
  zone('Canal Street Van Yard', '1300 S Canal St', 'yard', 250, 'Room for movers, vans and trailers.'),
  zone(
    'Museum Walk Garage',
    '1320 S Indiana Ave',
    'garage',
    425,
    'Under an apartment tower, across the tracks from the museums.',
    {
      noSignal: true,
      heightLimitCm: 190,
      accessNotes: 'The door opens as you drive up. Our bays are on level 2.',
    },
  ),
  zone(
    'Prairie Avenue Drive',
    '1850 S Prairie Ave',
    'driveway',
    325,
    'Handy for the stadium and the convention halls.',
    { rows: TWO_CARS },
  ),
  zone('Cermak Corner Lot', '250 W Cermak Rd', 'lot', 225, 'Steps from the Chinatown gate.', {
    openTime: '07:00',
    closeTime: '23:00',
  }),
  zone('Pilsen Mural Lot', '1150 W 18th St', 'lot', 175, 'Behind a bakery. Enter from the alley.'),
]
