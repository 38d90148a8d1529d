import { shiftMonth, takenOf } from '@baylet/rules'
import { type ReactNode, useState } from 'react'
import Stepper from '@/components/choice/Stepper'
import MonthBars from '@/components/earnings/MonthBars'
import TakingsRows from '@/components/earnings/TakingsRows'
import Column from '@/components/layout/Column'
import Footer from '@/components/layout/Footer'
import Loaded from '@/components/layout/Loaded'
import Screen from '@/components/layout/Screen'
import Toolbar from '@/components/layout/Toolbar'
import ZoneFilter from '@/components/ownListings/ZoneFilter'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Notice from '@/components/ui/Notice'
import Row from '@/components/ui/Row'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import { useAdapters } from '@/context/AdaptersContext'
import { useAction } from '@/hooks/useAction'
import { useRead } from '@/hooks/useRead'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'

/** Spreadsheets need a byte-order mark to read UTF-8. The server sends one, but decoding the reply may drop it. */
const marked = (csv: string): string => csv.replace(/^\uFEFF?/, '\uFEFF')

const EarningsScreen = (): ReactNode => {
  const { outlets } = useAdapters()
  const [month, setMonth] = useState<string>()
  const [zoneId, setZoneId] = useState<string>()
  const source = useRead('readEarnings', { query: { month, zoneId } }, { keepPrevious: true })
  // The present month is asked for without a name, and so has to be when the host comes back to it offline.
  const present = useRead('readEarnings', { query: { zoneId } }, { enabled: false }).data?.month
  const pick = (wanted: string): void => setMonth(wanted === present ? undefined : wanted)
  // Until another month or zone has loaded, the last one only keeps the layout.
  const blank = source.outdated ? '…' : undefined
  const download = useAction(async (shown: string) =>
    outlets.shareFile(
      `baylet-earnings-${shown}.csv`,
      'text/csv',
      marked(await call('exportEarnings', { query: { month: shown, zoneId } })),
    ),
  )
  const stepperAt = (shown: string): ReactNode => (
    <Stepper kind="month" text={format.month(shown, 'month')} onStep={(step) => pick(shiftMonth(shown, step))} />
  )

  return (
    <Screen title={t('earnings.title')} updatedAt={source.updatedAt}>
      <Toolbar>
        <ZoneFilter value={zoneId} onChange={setZoneId} />
        {month && !source.data && stepperAt(month)}
      </Toolbar>
      <Loaded source={source}>
        {(earnings) => (
          <>
            <Column refreshes>
              <Card>
                <Stack gap={0}>
                  {stepperAt(month ?? earnings.month)}
                  <Text kind="display" centred>
                    {blank ?? format.money(takenOf(earnings.total), earnings.currency)}
                  </Text>
                  <Text kind="detail" ink="muted" centred>
                    {t('earnings.taken')}
                  </Text>
                </Stack>
                <MonthBars earnings={earnings} blank={blank} onPick={pick} />
                <TakingsRows takings={earnings.total} blank={blank} currency={earnings.currency} />
              </Card>
              <Notice tone="confirmed" icon="account-balance" text={t('earnings.payouts')} />
              {earnings.zones.length > 1 &&
                earnings.zones.map((zone) => (
                  <Card key={zone.zoneId}>
                    <Row top>
                      <Text kind="section" level={2} grow>
                        {zone.zoneName}
                      </Text>
                      <Text kind="section">{blank ?? format.money(takenOf(zone), earnings.currency)}</Text>
                    </Row>
                    <TakingsRows takings={zone} blank={blank} currency={earnings.currency} />
                  </Card>
                ))}
            </Column>
            <Footer>
              <Button
                needsServer
                icon="download"
                label={t('earnings.export')}
                busy={download.busy}
                onPress={() => download.run(month ?? earnings.month)}
              />
            </Footer>
          </>
        )}
      </Loaded>
    </Screen>
  )
}

export default EarningsScreen
