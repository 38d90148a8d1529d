import { priceOf } from '@baylet/rules'
import type { Zone } from '@baylet/types'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import Footer from '@/components/layout/Footer'
import Button from '@/components/ui/Button'
import Text from '@/components/ui/Text'
import { useAuth } from '@/context/AuthContext'
import { useSearch } from '@/context/SearchContext'
import { useRead } from '@/hooks/useRead'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import { rememberSpot } from '@/services/queryClient'
import * as StayService from '@/services/StayService'
import type { Navigation } from '@/types/navigation'
import { kindOf } from './spotKinds'

/** Offers a zone's cheapest free spot. It asks for it while the zone may still be loading. */
const BestSpot = ({ zoneId, zone }: { zoneId: string; zone: Zone | undefined }): ReactNode => {
  const navigation = useNavigation<Navigation>()
  const { user, requireUser } = useAuth()
  const [search] = useSearch()
  const stay = search.stay ?? StayService.NEXT_HOUR
  const { data, doubt } = useRead('findBestSpot', { id: zoneId, query: search.spot, stay }, { live: true })
  const spot = data?.spot
  if (!spot || doubt || !zone || zone.ownerId === user?.id) {
    return null
  }

  const book = (): void => {
    rememberSpot(spot, zone)
    requireUser(() => navigation.navigate('BookingForm', { spotId: spot.id }))
  }
  return (
    <Footer>
      <Text kind="detail" ink="muted" centred>
        {format.facts(
          t('spot.named', { label: spot.label }),
          kindOf(spot),
          format.money(priceOf(spot, stay.unit, stay.quantity), zone.currency),
        )}
      </Text>
      <Button needsServer label={t('zone.bookBest')} onPress={book} />
    </Footer>
  )
}

export default BestSpot
