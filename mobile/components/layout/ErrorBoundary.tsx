import { onlineManager } from '@tanstack/react-query'
import { Component, type ReactNode } from 'react'
import { t } from '@/lang/i18n'
import { queryClient } from '@/services/queryClient'
import Column from './Column'
import EmptyState from './EmptyState'
import type { HeaderProps } from './Header'
import Screen from './Screen'

interface ErrorBoundaryProps extends Pick<HeaderProps, 'place'> {
  children: ReactNode
}

/** Around a screen it needs that screen's `place`, and keeps a title bar by which to leave. */
class ErrorBoundary extends Component<ErrorBoundaryProps, { failed: boolean }> {
  state = { failed: false }

  static getDerivedStateFromError = (): { failed: boolean } => ({ failed: true })

  recover = (): void => {
    // Saved data that cannot be drawn would only break it again. Offline, it is all that the driver has.
    if (onlineManager.isOnline()) {
      queryClient.removeQueries({ type: 'inactive' })
    }
    this.setState({ failed: false })
  }

  render(): ReactNode {
    const { place, children } = this.props
    if (!this.state.failed) {
      return children
    }
    const apology = (
      <Column>
        <EmptyState
          icon="build"
          title={t('common.crashed')}
          body={t('common.crashedBody')}
          action={{ label: t('common.retry'), onPress: this.recover }}
        />
      </Column>
    )
    return place ? <Screen place={place}>{apology}</Screen> : apology
  }
}

export default ErrorBoundary
