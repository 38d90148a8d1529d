import { type ReactNode, useState } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { usePalette } from '@/context/PaletteContext'
import { useOnline } from '@/hooks/useOnline'

/** A scroll view hands its own style and children to its refresh control, so those are passed on. */
const PullToRefresh = ({
  reload,
  ...rest
}: Partial<RefreshControlProps> & { reload(): Promise<unknown> }): ReactNode => {
  const [refreshing, setRefreshing] = useState(false)
  const online = useOnline()
  const { accent, card } = usePalette()
  const refresh = (): void => {
    setRefreshing(true)
    void reload().finally(() => setRefreshing(false))
  }
  return (
    <RefreshControl
      {...rest}
      refreshing={refreshing && online}
      onRefresh={refresh}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={card}
    />
  )
}

export default PullToRefresh
