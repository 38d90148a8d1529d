import type { Zone } from '@baylet/types'
import { type ReactNode, useState } from 'react'
import IconButton from '@/components/ui/IconButton'
import { LINK_PREFIX } from '@/config/links.config'
import { useAdapters } from '@/context/AdaptersContext'
import { useAuth } from '@/context/AuthContext'
import { useAction } from '@/hooks/useAction'
import { useOwn } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'
import ReportSheet from './ReportSheet'

/** Save, share and report, for the header. */
const ZoneActions = ({ zone: { id, name, address, ownerId } }: { zone: Zone }): ReactNode => {
  const { user, requireUser } = useAuth()
  const { outlets } = useAdapters()
  const [reporting, setReporting] = useState(false)
  const saved = useOwn('listSavedZones').data?.some((zone) => zone.id === id) ?? false
  const save = useAction((keep: boolean) => call(keep ? 'saveZone' : 'unsaveZone', { id }))
  const share = useAction(() =>
    outlets.shareText(t('zone.shareText', { name, address, link: `${LINK_PREFIX}zones/${id}` })),
  )
  return (
    <>
      <IconButton
        needsServer
        busy={save.busy}
        ink="onBrand"
        icon={saved ? 'favorite' : 'favorite-border'}
        label={t(saved ? 'zone.unsave' : 'zone.save')}
        onPress={() => requireUser(() => save.run(!saved))}
      />
      <IconButton ink="onBrand" icon="share" label={t('zone.share')} onPress={share.run} />
      {user?.id !== ownerId && (
        <IconButton
          needsServer
          ink="onBrand"
          icon="outlined-flag"
          label={t('report.title')}
          onPress={() => requireUser(() => setReporting(true))}
        />
      )}
      {reporting && <ReportSheet zoneId={id} onClose={() => setReporting(false)} />}
    </>
  )
}

export default ZoneActions
