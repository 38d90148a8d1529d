import type { Place } from '@baylet/types'
import type { ReactNode } from 'react'
import MenuRow from '@/components/ui/MenuRow'

const Suggestions = ({ places, onPick }: { places: Place[]; onPick(place: Place): void }): ReactNode =>
  places.map((place, index) => {
    const [label, ...rest] = place.label.split(', ')
    return <MenuRow key={index} icon="place" label={label} detail={rest.join(', ')} onPress={() => onPick(place)} />
  })

export default Suggestions
