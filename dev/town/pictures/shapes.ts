export const WIDTH = 960
export const HEIGHT = 600
/** Where the ground meets what stands behind it. */
export const GROUND = 360

export const rect = (x: number, y: number, width: number, height: number, fill: string, radius = 0): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`

export const oval = (x: number, y: number, radius: number, fill: string, radiusY = radius): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${radius}" ry="${radiusY}" fill="${fill}"/>`

export const shape = (path: string, fill: string): string => `<path d="${path}" fill="${fill}"/>`

export const line = (path: string, stroke: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`

export const placed = (x: number, y: number, scale: number | string, ...parts: string[]): string =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${parts.join('')}</g>`

export const mirrored = (...parts: string[]): string => parts.join('') + placed(0, 0, '-1 1', ...parts)

export const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('')

/** A band across the picture that fades from one colour to another. */
export const wash = (y: number, height: number, [top, bottom]: string[]): string =>
  `<linearGradient id="wash${y}" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>` +
  rect(0, y, WIDTH, height, `url(#wash${y})`)
