import { type ReactElement, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { settings } from '../settings'
import { PANEL_ID } from './PanelPortal'
import { useThemeVariables } from './useThemeVariables'
import './likeAPhone.css'
import './stage.css'

const FRAME_NAME = 'baylet-phone'
const ROOM_FOR_BOTH = 820

/**
 * On a wide window the page loads itself again in a phone-sized frame, so that modals and window sizes are the phone's.
 * On a narrow one the app runs in the page, under a strip that holds the panel's handle.
 */
export const Stage = ({ children }: { children: ReactElement }): ReactElement => {
  const wide = useWindowDimensions().width >= ROOM_FOR_BOTH
  // Moving the app into or out of the frame would restart it.
  const [frameUrl] = useState(wide ? location.href : null)
  const beside = wide && frameUrl !== null
  useThemeVariables()

  if (window.name === FRAME_NAME || !settings.panel) {
    return children
  }
  return (
    <div className={beside ? 'stage beside' : 'stage'}>
      {!beside && (
        <nav className="strip" aria-label="Preview">
          <button popoverTarget={PANEL_ID}>Dev panel</button>
        </nav>
      )}
      <main className="phone">{frameUrl ? <iframe name={FRAME_NAME} title="Baylet" src={frameUrl} /> : children}</main>
      <aside id={PANEL_ID} className="preview" aria-label="Dev panel" popover={beside ? undefined : 'auto'} />
    </div>
  )
}
