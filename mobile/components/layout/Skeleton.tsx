import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/ui/Card'
import Row from '@/components/ui/Row'
import Spinner from '@/components/ui/Spinner'
import Stack from '@/components/ui/Stack'
import { usePalette } from '@/context/PaletteContext'

const Skeleton = (): ReactNode => {
  const bar = [styles.bar, { backgroundColor: usePalette().fill }]
  return (
    <Stack>
      {[1, 0.7, 0.4].map((opacity) => (
        <Card key={opacity} style={{ opacity }}>
          <Row spread>
            <View style={[bar, styles.title]} />
            {opacity === 1 && <Spinner />}
          </Row>
          <View style={[bar, styles.long]} />
          <View style={[bar, styles.short]} />
        </Card>
      ))}
    </Stack>
  )
}

const styles = StyleSheet.create({
  bar: { height: 14, borderRadius: 7 },
  title: { width: '55%', height: 20 },
  long: { width: '80%' },
  short: { width: '35%' },
})

export default Skeleton
