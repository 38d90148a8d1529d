import type { ReactNode } from 'react'
import MenuRow, { type MenuRowProps } from '@/components/ui/MenuRow'
import Sheet from './Sheet'

interface MenuSheetProps {
  title: string
  items: MenuRowProps[]
  onClose(): void
}

const MenuSheet = ({ title, items, onClose }: MenuSheetProps): ReactNode => (
  <Sheet flush title={title} onClose={onClose}>
    {items.map((item, index) => (
      <MenuRow
        key={index}
        {...item}
        onPress={() => {
          onClose()
          item.onPress()
        }}
      />
    ))}
  </Sheet>
)

export default MenuSheet
