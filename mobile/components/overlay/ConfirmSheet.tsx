import type { ReactNode } from 'react'
import Button from '@/components/ui/Button'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import type { Question } from '@/context/ConfirmContext'
import { t } from '@/lang/i18n'
import Sheet from './Sheet'

const ConfirmSheet = ({ question, onClose }: { question: Question; onClose(): void }): ReactNode => {
  const confirm = (): void => {
    onClose()
    question.onConfirm()
  }
  const answers = (
    <Row wrap>
      <Button grow look="plain" label={question.keep ?? t('common.cancel')} onPress={onClose} />
      <Button grow look={question.danger ? 'danger' : 'main'} label={question.action} onPress={confirm} />
    </Row>
  )
  return (
    <Sheet title={question.title} footer={answers} onClose={onClose}>
      <Text>{question.body}</Text>
    </Sheet>
  )
}

export default ConfirmSheet
