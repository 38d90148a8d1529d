import type { ReactNode } from 'react'
import Row from './Row'
import Text from './Text'

const AmountRow = ({ label, amount, total }: { label: string; amount: string; total?: boolean }): ReactNode => (
  <Row accessible>
    <Text kind={total ? 'strong' : 'detail'} ink={total ? 'text' : 'muted'} grow>
      {label}
    </Text>
    <Text kind={total ? 'price' : 'detail'}>{amount}</Text>
  </Row>
)

export default AmountRow
