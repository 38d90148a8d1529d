export interface PushMessage {
  bookingId: string
  /** The user tapped it, rather than it only arriving. */
  opened: boolean
}

export interface PushChannel {
  /** Called after signing in, and again at each start and reconnection. The token is stored as the user's `pushToken`. Rejects if the user says no. */
  register(): Promise<string>
  /** Gives the function that removes the handler. */
  onReceive(handler: (message: PushMessage) => void): () => void
}
