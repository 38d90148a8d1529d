import { type BarcodeSettings, CameraView, useCameraPermissions } from 'expo-camera'
import { type ReactNode, use, useEffect, useState } from 'react'
import { AppState, StyleSheet, View } from 'react-native'
import Button from '@/components/ui/Button'
import IconButton from '@/components/ui/IconButton'
import Notice from '@/components/ui/Notice'
import Text from '@/components/ui/Text'
import { RADII } from '@/config/theme.config'
import { useAdapters } from '@/context/AdaptersContext'
import { FocusContext } from '@/context/FocusContext'
import { usePalette } from '@/context/PaletteContext'
import { t } from '@/lang/i18n'

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] }

/** Calls `onRead` many times a second for as long as a QR code is in view. */
const Viewfinder = ({ prompt, onRead }: { prompt: string; onRead(code: string): void }): ReactNode => {
  const { outlets } = useAdapters()
  const { onBrand, card } = usePalette()
  const focused = use(FocusContext)
  const [permission, request, recheck] = useCameraPermissions({ request: true })
  const [broken, setBroken] = useState(false)
  const [torch, setTorch] = useState(false)

  useEffect(() => {
    // The answer may have been changed in the phone's settings.
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && void recheck())
    return () => subscription.remove()
  }, [recheck])

  if (permission && !permission.granted) {
    const { canAskAgain } = permission
    return (
      <Notice tone="due" icon="no-photography" text={t('scan.denied')}>
        <Button
          small
          look="plain"
          label={t(canAskAgain ? 'scan.allow' : 'common.openSettings')}
          onPress={canAskAgain ? request : outlets.openSettings}
        />
      </Notice>
    )
  }
  if (broken) {
    return <Notice tone="due" icon="no-photography" text={t('scan.noCamera')} />
  }
  return (
    <>
      <Text kind="strong" centred>
        {prompt}
      </Text>
      <View style={styles.window}>
        {permission && focused && (
          <CameraView
            style={StyleSheet.absoluteFill}
            enableTorch={torch}
            barcodeScannerSettings={QR_ONLY}
            onBarcodeScanned={({ data }) => onRead(data)}
            onMountError={() => setBroken(true)}
          />
        )}
        <View style={[styles.frame, { borderColor: onBrand }]} />
        <IconButton
          role="switch"
          aria-checked={torch}
          icon={torch ? 'flashlight-on' : 'flashlight-off'}
          ink={torch ? 'accent' : 'text'}
          label={t('scan.torch')}
          style={[styles.torch, { backgroundColor: card }]}
          onPress={() => setTorch(!torch)}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  window: {
    flexGrow: 1,
    minHeight: 240,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sheet,
    overflow: 'hidden',
    backgroundColor: 'black',
  },
  frame: { width: 200, height: 200, borderWidth: 3, borderRadius: RADII.sheet },
  torch: { position: 'absolute', right: 12, bottom: 12, width: 48, height: 48 },
})

export default Viewfinder
