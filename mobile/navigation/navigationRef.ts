import { CommonActions, createNavigationContainerRef, type NavigationAction } from '@react-navigation/native'
import type { StackParams } from '@/types/navigation'

/** For navigating from outside any screen. */
export const navigationRef = createNavigationContainerRef<StackParams>()

/** The key of the screen that is in sight. */
export const currentScreen = (): string | undefined => navigationRef.getCurrentRoute()?.key

export const onNavigation = (listener: () => void): (() => void) => navigationRef.addListener('state', listener)

const CLEARING = CommonActions.reset({ routes: [{ name: 'Tabs' }] })

/** For when their user has gone. No screen may refuse. */
export const clearScreens = (): void => navigationRef.dispatch(CLEARING)

/** A browser's back button is a reset too. */
export const isClearing = ({ payload }: NavigationAction): boolean => payload === CLEARING.payload
