import { CommonActions, createNavigationContainerRef, type NavigationAction } from '@react-navigation/native'
import type { StackParams } from '@/types/navigation'

/** For navigating from outside any screen. */
export const navigationRef = createNavigationContainerRef<StackParams>()

/** Calls `listener` when a screen other than the present one is in sight. Gives the function that removes it. */
export const onScreenChange = (listener: () => void): (() => void) => {
  const present = navigationRef.getCurrentRoute()?.key
  return navigationRef.addListener('state', () => navigationRef.getCurrentRoute()?.key !== present && listener())
}

const CLEARING = CommonActions.reset({ routes: [{ name: 'Tabs' }] })

/** For when their user has gone. No screen may refuse. */
export const clearScreens = (): void => navigationRef.dispatch(CLEARING)

/** A browser's back button is a reset too. */
export const isClearing = ({ payload }: NavigationAction): boolean => payload === CLEARING.payload
