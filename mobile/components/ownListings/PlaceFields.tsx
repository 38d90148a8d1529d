import type { Place, Zone } from '@baylet/types'
import { type ReactNode, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { Keyboard, StyleSheet, View } from 'react-native'
import FieldNote from '@/components/form/FieldNote'
import TextField from '@/components/form/TextField'
import { Pin } from '@/components/map/Pins'
import Suggestions from '@/components/map/Suggestions'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Row from '@/components/ui/Row'
import { RADII } from '@/config/theme.config'
import { useAdapters } from '@/context/AdaptersContext'
import { useIsDark } from '@/context/PaletteContext'
import { useField } from '@/hooks/form/useSchemaForm'
import { useAddresses } from '@/hooks/map/useAddresses'
import { lastCentre } from '@/hooks/map/useNearby'
import { useAction } from '@/hooks/useAction'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { call, Explained } from '@/services/apiClient'
import * as PositionService from '@/services/PositionService'
import * as RegionService from '@/services/RegionService'
import type { Position } from '@/types/map'
import type { ZoneFormState } from './zoneFormSchema'

const CLOSE_UP_METRES = 500

interface PlaceFieldsProps {
  form: ZoneFormState
  /** The zone as it is stored, if its pin has been put elsewhere. */
  movedFrom?: Zone
}

/** The address and the pin. Choosing either fills in the other, but an address that the host typed is left alone. */
const PlaceFields = ({ form: { control, setValue, getValues }, movedFrom }: PlaceFieldsProps): ReactNode => {
  const { MapView, locator } = useAdapters()
  const online = useOnline()
  const pin = useField(control, 'pin')
  const address = useWatch({ control, name: 'address' })
  const [origin, setOrigin] = useState<'given' | 'typing' | 'typed'>(address ? 'typed' : 'given')
  const near = pin.value ?? lastCentre()
  const [focus, setFocus] = useState(
    near ? RegionService.regionAround(near, CLOSE_UP_METRES) : RegionService.WHOLE_WORLD,
  )
  const [shown, setShown] = useState(focus)
  const places = useAddresses(origin === 'typing' ? address : '', near).data

  const fillAddress = (label: string): void => setValue('address', label, { shouldDirty: true, shouldValidate: true })
  const look = (position: Position): void => setFocus(RegionService.regionAround(position, CLOSE_UP_METRES))

  const drop = async ({ lat, lng }: Position): Promise<void> => {
    pin.onChange({ lat, lng })
    const typed = origin !== 'given' && address.trim() !== ''
    setOrigin(typed ? 'typed' : 'given')
    // Only a convenience: without an answer the host types the address.
    const nearest = typed ? null : await call('findAddresses', { query: { lat, lng } }).catch(() => null)
    if (nearest?.items[0] && getValues('pin')?.lat === lat && getValues('address') === address) {
      fillAddress(nearest.items[0].label)
    }
  }

  const put = ({ lat, lng }: Position): void => {
    pin.onChange({ lat, lng })
    look({ lat, lng })
  }

  const pick = (place: Place): void => {
    Keyboard.dismiss()
    setOrigin('given')
    fillAddress(place.label)
    put(place)
  }

  const putBack = (zone: Zone): void => {
    if (origin === 'given') {
      setOrigin('typed')
      fillAddress(zone.address)
    }
    put(zone)
  }

  const locate = useAction(async () => {
    const position = await PositionService.locate(locator)
    if (typeof position === 'string') {
      throw new Explained(t(`noPosition.${position}`))
    }
    look(position)
    await drop(position)
  })

  return (
    <>
      <TextField
        control={control}
        name="address"
        label={t('zoneForm.address')}
        autoComplete="street-address"
        onChangeText={() => setOrigin('typing')}
      />
      {places && places.length > 0 && (
        <Card flush>
          <Suggestions places={places} onPick={pick} />
        </Card>
      )}
      <View style={styles.map}>
        <MapView
          focus={focus}
          label={t('zoneForm.map')}
          dark={useIsDark()}
          markers={pin.value ? [{ ...pin.value, key: 'pin', label: t('zoneForm.pin'), view: <Pin /> }] : []}
          onRegionChange={setShown}
          onPress={online ? drop : undefined}
        />
      </View>
      <FieldNote error={pin.error} hint={t('zoneForm.pinHint')} />
      {movedFrom && (
        <Button small look="link" icon="undo" label={t('zoneForm.pinBack')} onPress={() => putBack(movedFrom)} />
      )}
      <Row wrap gap={8}>
        <Button
          small
          grow
          look="plain"
          icon="my-location"
          label={t('zoneForm.here')}
          busy={locate.busy}
          onPress={locate.run}
        />
        <Button small grow look="plain" icon="push-pin" label={t('zoneForm.centre')} onPress={() => drop(shown)} />
      </Row>
    </>
  )
}

const styles = StyleSheet.create({ map: { height: 200, borderRadius: RADII.card, overflow: 'hidden' } })

export default PlaceFields
