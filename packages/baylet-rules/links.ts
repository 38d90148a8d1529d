export const LINK_PREFIX = 'baylet://'

/** Opens the booking in the app. */
export const bookingLink = (id: string): string => `${LINK_PREFIX}bookings/${id}`
