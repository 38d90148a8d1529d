const HOVER_EVENTS = ['pointerover', 'pointerout', 'pointerenter', 'pointerleave', 'mouseover', 'mouseout']

/** A phone has no hover. In a browser it draws each button again, and has each gesture handler measure its view. */
export const ignoreHover = (): void =>
  HOVER_EVENTS.forEach((type) => addEventListener(type, (event) => event.stopPropagation(), { capture: true }))
