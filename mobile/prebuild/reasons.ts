import type { Language } from '@baylet/types'

const en = {
  NSLocationWhenInUseUsageDescription: 'Baylet uses your position to show where you are and the parking near you.',
  NSCameraUsageDescription: 'Baylet uses the camera to scan the QR code at your spot when you check in and out.',
  NSPhotoLibraryUsageDescription: 'Baylet shows drivers the photo that you choose for your spot.',
}

/** What iOS shows when it asks for a permission. Android words its own requests. */
export const REASONS: Record<Language, typeof en> = {
  en,
  fr: {
    NSLocationWhenInUseUsageDescription:
      'Baylet utilise votre position pour vous situer et afficher les places à proximité.',
    NSCameraUsageDescription:
      'Baylet utilise l’appareil photo pour scanner le code QR de votre place à l’arrivée et au départ.',
    NSPhotoLibraryUsageDescription: 'Baylet montre aux conducteurs la photo que vous choisissez pour votre place.',
  },
  es: {
    NSLocationWhenInUseUsageDescription: 'Baylet usa tu ubicación para mostrar dónde estás y las plazas cercanas.',
    NSCameraUsageDescription: 'Baylet usa la cámara para escanear el código QR de tu plaza al llegar y al salir.',
    NSPhotoLibraryUsageDescription: 'Baylet muestra a los conductores la foto que elijas para tu plaza.',
  },
}
