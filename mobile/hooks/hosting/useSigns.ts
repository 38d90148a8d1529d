import type { SpotQr } from '@baylet/types'
import { useAdapters } from '@/context/AdaptersContext'
import { signsHtml } from '@/documents/signs'
import { type Action, useAction } from '@/hooks/useAction'

export const useSigns = (load: () => Promise<SpotQr[]>): Action<'print' | 'share'> => {
  const { outlets } = useAdapters()
  return useAction(async (outlet: 'print' | 'share') => {
    const html = await signsHtml(await load())
    return outlet === 'print' ? outlets.print(html) : outlets.sharePdf('baylet-signs.pdf', html)
  })
}
