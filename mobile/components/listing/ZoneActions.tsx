import { LINK_PREFIX } from '@baylet/rules'
import type { Zone } from '@baylet/types'
import { type ReactNode, useState } from 'react'
import IconButton from '@/components/ui/IconButton'
import { useAdapters } from '@/context/AdaptersContext'
import { useAuth } from '@/context/AuthContext'
import { useAction } from '@/hooks/useAction'
import { useOwn } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'
import ReportSheet from './ReportSheet'

/** Save, share and report, for the header. It asks whether the zone is saved while that may still be loading. */
const ZoneActions = ({ id, zone }: { id: string; zone: Zone | undefined }): ReactNode => {
  const { user, requireUser } = useAuth()
  const { outlets } = useAdapters()
  const [reporting, setReporting] = useState(false)
  const saved = useOwn('listSavedZones').data?.some((each) => each.id === id) ?? false
  const save = useAction((keep: boolean) => call(keep ? 'saveZone' : 'unsaveZone', { id }))
  const share = useAction(({ name, address }: Zone) =>
    outlets.shareText(t('zone.shareText', { name, address, link: `${LINK_PREFIX}zones/${id}` })),
  )
  if (!zone) {
    return null
  }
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
      <IconButton ink="onBrand" icon="share" label={t('zone.share')} onPress={() => share.run(zone)} />
      {user?.id !== zone.ownerId && (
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
