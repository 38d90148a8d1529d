import { createNavigationContainerRef } from '@react-navigation/native'
import type { StackParams } from '@/types/navigation'

/** For navigating from outside any screen. */
export const navigationRef = createNavigationContainerRef<StackParams>()
