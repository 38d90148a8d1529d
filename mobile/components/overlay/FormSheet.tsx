import type { ReactNode } from 'react'
import Form from '@/components/form/Form'
import Button, { type ButtonProps } from '@/components/ui/Button'
import { discarding, useConfirm } from '@/context/ConfirmContext'
import Sheet from './Sheet'

interface FormSheetProps {
  title: string
  submit: ButtonProps
  /** Closing it then asks first. */
  changed?: boolean
  children: ReactNode
  onClose(): void
}

/** A short form that the server answers. */
const FormSheet = ({ title, submit, changed, children, onClose }: FormSheetProps): ReactNode => {
  const confirm = useConfirm()
  return (
    <Sheet
      title={title}
      busy={submit.busy}
      footer={<Button needsServer {...submit} />}
      onClose={changed ? () => confirm(discarding(onClose)) : onClose}
    >
      <Form>{children}</Form>
    </Sheet>
  )
}

export default FormSheet
