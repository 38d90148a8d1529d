interface Listeners {
  /** Gives what takes the listener off again. */
  subscribe(listener: () => void): () => void
  notify(): void
}

export const createListeners = (): Listeners => {
  const listeners = new Set<() => void>()
  return {
    subscribe: (listener) => {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    notify: () => listeners.forEach((listener) => listener()),
  }
}
