import { displayShortCode } from '@baylet/rules'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import Column from '@/components/layout/Column'
import Footer from '@/components/layout/Footer'
import Loaded from '@/components/layout/Loaded'
import Screen from '@/components/layout/Screen'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Row from '@/components/ui/Row'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import { RADII, SIZES } from '@/config/theme.config'
import { useConfirm } from '@/context/ConfirmContext'
import { useSigns } from '@/hooks/hosting/useSigns'
import { useAction } from '@/hooks/useAction'
import { useRead } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'
import type { ScreenProps } from '@/types/navigation'

const QUIET_ZONE = 22

const SpotQrScreen = ({ route }: ScreenProps<'SpotQr'>): ReactNode => {
  const { id } = route.params
  const confirm = useConfirm()
  const { width, height } = useWindowDimensions()
  const source = useRead('readQr', { id })
  // Read again, in case another phone has regenerated it.
  const signs = useSigns(async () => [await call('readQr', { id })])
  const regenerate = useAction(() => call('regenerateQr', { id }).then(() => source.reload()), {
    toast: t('qr.regenerated'),
  })
  const ask = (): void =>
    confirm({
      title: t('qr.regenerateTitle'),
      body: t('qr.regenerateBody'),
      action: t('qr.regenerate'),
      danger: true,
      onConfirm: regenerate.run,
    })
  const size = Math.min(width, SIZES.column, height * 0.46) - 2 * (SIZES.gutter + SIZES.inset + QUIET_ZONE + 1)

  return (
    <Screen title={t('qr.title')} updatedAt={source.updatedAt}>
      <Loaded source={source}>
        {({ label, zoneName, content, shortCode }) => (
          <>
            <Column>
              <Card style={styles.sign}>
                <Stack gap={0}>
                  <Text kind="price" level={2} centred>
                    {t('spot.named', { label })}
                  </Text>
                  <Text kind="detail" ink="muted" centred>
                    {zoneName}
                  </Text>
                </Stack>
                <View accessible role="img" aria-label={t('qr.of', { label })} style={styles.code}>
                  <QRCode value={content} size={size} />
                </View>
                <Text kind="price" selectable centred style={styles.short}>
                  {displayShortCode(shortCode)}
                </Text>
                <Text kind="detail" ink="muted" centred>
                  {t('qr.hint')}
                </Text>
              </Card>
            </Column>
            <Footer>
              <Row wrap gap={8}>
                <Button
                  small
                  grow
                  needsServer
                  look="plain"
                  icon="autorenew"
                  label={t('qr.regenerate')}
                  busy={regenerate.busy}
                  onPress={ask}
                />
                <Button
                  small
                  grow
                  needsServer
                  look="plain"
                  icon="picture-as-pdf"
                  label={t('signs.share')}
                  onPress={() => signs.run('share')}
                />
              </Row>
              <Button
                needsServer
                icon="print"
                label={t('signs.print')}
                busy={signs.busy}
                onPress={() => signs.run('print')}
              />
            </Footer>
          </>
        )}
      </Loaded>
    </Screen>
  )
}

const styles = StyleSheet.create({
  sign: { flexGrow: 1, justifyContent: 'center' },
  // Scanners need dark on light, in the dark theme too.
  code: { alignSelf: 'center', padding: QUIET_ZONE, borderRadius: RADII.card, backgroundColor: 'white' },
  short: { letterSpacing: 3 },
})

export default SpotQrScreen
