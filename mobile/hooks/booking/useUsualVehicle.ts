import { usePreferences } from '@/context/PreferencesContext'
import type { ItemOf } from '@/services/queryClient'

/** The chosen vehicle while it exists, else the one booked last on this phone, that of the latest stay, or the newest. */
export const useUsualVehicle = (
  vehicles: ItemOf<'listVehicles'>[] | undefined,
  chosenId: string | null,
): string | null => {
  const { vehicleId } = usePreferences()
  if (!vehicles) {
    return chosenId
  }
  const candidates = [chosenId, vehicleId, vehicles.find(({ lastUsed }) => lastUsed)?.id, vehicles.at(-1)?.id]
  return candidates.find((candidate) => vehicles.some(({ id }) => id === candidate)) ?? null
}
