import { Component, type ReactNode } from 'react'
import { t } from '@/lang/i18n'
import { queryClient } from '@/services/queryClient'
import Column from './Column'
import EmptyState from './EmptyState'

class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false }

  static getDerivedStateFromError = (): { failed: boolean } => ({ failed: true })

  recover = (): void => {
    // Saved data that cannot be drawn would only break it again.
    queryClient.removeQueries({ type: 'inactive' })
    this.setState({ failed: false })
  }

  render(): ReactNode {
    if (!this.state.failed) {
      return this.props.children
    }
    return (
      <Column>
        <EmptyState
          icon="build"
          title={t('common.crashed')}
          body={t('common.crashedBody')}
          action={{ label: t('common.retry'), onPress: this.recover }}
        />
      </Column>
    )
  }
}

export default ErrorBoundary
