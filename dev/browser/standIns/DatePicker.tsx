import { type ReactElement, useState } from 'react'
import { Modal } from 'react-native'
import type { DatePickerProps } from '@/types/adapters'
import './standIns.css'

export const DatePicker = ({ mode, title, value, min, max, onPick, onDismiss }: DatePickerProps): ReactElement => {
  const [typed, setTyped] = useState(value)

  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      <div className="preview picker">
        <form
          onSubmit={(event) => {
            event.preventDefault()
            onPick(typed)
          }}
        >
          <label>
            {title}
            <input
              required
              type={mode}
              value={typed}
              min={min}
              max={max}
              onChange={({ target }) => setTyped(target.value)}
            />
          </label>
          <div className="row">
            <button type="button" onClick={onDismiss}>
              Cancel
            </button>
            <button className="main">OK</button>
          </div>
        </form>
      </div>
    </Modal>
  )
}
