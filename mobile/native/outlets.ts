import { Directory, File, Paths } from 'expo-file-system'
import * as Print from 'expo-print'
import * as Sharing from 'expo-sharing'
import { Linking, Platform, Share } from 'react-native'
import type { Outlets } from '@/types/adapters'

/** In points. iOS takes its margins from here, and Android from the page's CSS. */
const margins = { top: 40, right: 40, bottom: 40, left: 40 }

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared')

/** Whatever means something in a path or a URL is taken out of the name. */
const cachedFile = (name: string): File => {
  sharedFolder().create({ idempotent: true })
  return new File(sharedFolder(), name.replace(/[\s/\\:*?"<>|#%[\]{}^`]+/g, '-'))
}

export const outlets: Outlets = {
  print: (html) =>
    Print.printAsync({ html, margins }).catch((error: { code?: string }) => {
      // iOS rejects when its print sheet is closed.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') {
        throw error
      }
    }),

  sharePdf: async (fileName, html) => {
    const { uri } = await Print.printToFileAsync({ html, margins })
    const file = cachedFile(fileName)
    await new File(uri).move(file, { overwrite: true })
    await Sharing.shareAsync(file.uri, { mimeType: 'application/pdf' })
  },

  shareFile: async (fileName, mediaType, text) => {
    const file = cachedFile(fileName)
    file.create({ overwrite: true })
    file.write(text)
    await Sharing.shareAsync(file.uri, { mimeType: mediaType })
  },

  forgetShared: () => (sharedFolder().exists ? sharedFolder().delete() : undefined),

  shareText: async (message) => {
    await Share.share({ message })
  },

  openDirections: async ({ lat, lng }, name) => {
    const place = `${lat.toFixed(6)},${lng.toFixed(6)}`
    // A bracket would end the label.
    const label = encodeURIComponent(name.replace(/[()]/g, ''))
    await Linking.openURL(
      Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${place}&dirflg=d` : `geo:0,0?q=${place}(${label})`,
    )
  },

  openSettings: () => Linking.openSettings(),
}
