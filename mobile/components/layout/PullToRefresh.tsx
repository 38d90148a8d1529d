import { type ReactNode, useState } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { usePalette } from '@/context/PaletteContext'
import { useOnline } from '@/hooks/useOnline'
import { queryClient } from '@/services/queryClient'

/** Reads everything on screen again. A scroll view hands it its own style and children, so those are passed on. */
const PullToRefresh = (props: Partial<RefreshControlProps>): ReactNode => {
  const [refreshing, setRefreshing] = useState(false)
  const online = useOnline()
  const { accent, card } = usePalette()
  const refresh = (): void => {
    setRefreshing(true)
    void queryClient.refetchQueries({ type: 'active' }).finally(() => setRefreshing(false))
  }
  return (
    <RefreshControl
      {...props}
      refreshing={refreshing && online}
      onRefresh={refresh}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={card}
    />
  )
}

export default PullToRefresh
