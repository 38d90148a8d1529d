import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { BAY, CAR, LETTERS, LINE_WIDTH, WORDMARK_BOX } from '@/assets/brand'

const Wordmark = ({ height, color }: { height: number; color: string }): ReactElement => (
  <View accessible role="img" aria-label="Baylet">
    <Svg
      height={height}
      width={(height * WORDMARK_BOX.width) / 100}
      viewBox={`${WORDMARK_BOX.left} 0 ${WORDMARK_BOX.width} 100`}
    >
      <Path d={CAR} fill={color} fillRule="evenodd" />
      <Path
        d={BAY + LETTERS}
        fill="none"
        stroke={color}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  </View>
)

export default Wordmark
