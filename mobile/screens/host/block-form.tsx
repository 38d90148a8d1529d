import { MAX_PAGE_SIZE } from '@baylet/types'
import type { ReactNode } from 'react'
import BlockForm from '@/components/hosting/BlockForm'
import BlockTarget from '@/components/hosting/BlockTarget'
import Loaded from '@/components/layout/Loaded'
import Screen from '@/components/layout/Screen'
import { useList, useRead } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/types/navigation'

const BlockFormScreen = ({ navigation, route }: ScreenProps<'BlockForm'>): ReactNode => {
  const { zoneId, ...target } = route.params
  const spots = useList('listOwnSpots', { query: { zoneId, limit: MAX_PAGE_SIZE } }, { whole: true })
  return (
    <Screen title={t('blocks.add')}>
      <Loaded keep source={useRead('readZone', { id: zoneId })}>
        {(zone) => (
          <BlockForm zone={zone} spotId={target.spotId}>
            <BlockTarget {...target} spots={spots} onChange={navigation.setParams} />
          </BlockForm>
        )}
      </Loaded>
    </Screen>
  )
}

export default BlockFormScreen
