import type { Notification } from '@baylet/types'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Button from '@/components/ui/Button'
import { SIZES } from '@/config/theme.config'
import { useExtend } from '@/hooks/booking/useExtend'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import * as InboxService from '@/services/InboxService'

/** Takes up the extension that a reminder offers, and goes on to its payment. */
const OfferButton = ({ notification }: { notification: Notification }): ReactNode => {
  const { bookingId, offer } = notification
  const extend = useExtend(bookingId, ({ walletDue }) =>
    InboxService.open(notification, walletDue > 0 ? 'payment' : undefined),
  )
  return (
    offer && (
      <Button
        small
        needsServer
        icon="more-time"
        label={t('extend.by', { length: format.length(offer.unit, 1) })}
        busy={extend.busy}
        style={styles.button}
        onPress={() => extend.run(1)}
      />
    )
  )
}

const styles = StyleSheet.create({ button: { margin: SIZES.inset, marginTop: 0 } })

export default OfferButton
