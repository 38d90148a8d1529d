import { type ReactNode, useEffect, useState } from 'react'
import { createPortal } from 'react-dom'

export const PANEL_ID = 'dev-panel'

/** Draws from inside the app's providers into the stage's panel, which may lie outside the frame, while that shows. */
export const PanelPortal = ({ children }: { children: ReactNode }): ReactNode => {
  const [container] = useState(() => parent.document.createElement('div'))
  const [showing, setShowing] = useState(false)

  useEffect(() => {
    // A frame that reloads leaves its last panel behind.
    parent.document.getElementById(PANEL_ID)?.replaceChildren(container)
    const observer = new ResizeObserver(() => setShowing(container.offsetWidth > 0))
    observer.observe(container)
    return () => observer.disconnect()
  }, [container])

  return showing && createPortal(children, container)
}
