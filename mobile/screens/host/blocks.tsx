import type { ReactNode } from 'react'
import BlockCard from '@/components/hosting/BlockCard'
import Footer from '@/components/layout/Footer'
import Screen from '@/components/layout/Screen'
import PagedList from '@/components/list/PagedList'
import Button from '@/components/ui/Button'
import { useNow } from '@/hooks/useNow'
import { useList } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/types/navigation'

const BlocksScreen = ({ navigation, route: { params } }: ScreenProps<'Blocks'>): ReactNode => {
  const now = useNow()
  const blocks = useList('listBlocks', { id: params.zoneId })
  return (
    <Screen title={t('blocks.keep')} updatedAt={blocks.updatedAt}>
      <PagedList
        source={blocks}
        renderItem={({ item }) => <BlockCard block={item} now={now} />}
        empty={{ icon: 'event-busy', title: t('blocks.none'), body: t('blocks.noneBody') }}
      />
      <Footer>
        <Button
          needsServer
          icon="add"
          label={t('blocks.add')}
          onPress={() => navigation.navigate('BlockForm', params)}
        />
      </Footer>
    </Screen>
  )
}

export default BlocksScreen
