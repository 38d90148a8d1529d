import { render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'
import Band, { Waves } from '@/components/list/Band'

const look = {
  columns: 1,
  gap: 10,
  rowHeight: 88,
  renderItem: ({ item }) => <Text>whole {item}</Text>,
  renderBrief: (item, height) => <Text style={{ height }}>brief {item}</Text>,
}

/** Two bands that are reused, at the places in the list that are given. */
const list = (flung, indexes) => (
  <Waves flung={flung}>
    {indexes.map((index, slot) => (
      <Band key={slot} index={index} items={[`${index}a`, `${index}b`]} {...look} />
    ))}
  </Waves>
)

const rows = () => screen.getAllByText(/./).map(({ children }) => children.join(''))

test('a fling leaves drawn rows whole and new ones brief, and those are filled in when it ends', async () => {
  render(list(false, [0, 1]))
  screen.rerender(list(true, [7, 1]))
  expect(rows()).toEqual(['brief 7a', 'brief 7b', 'whole 1a', 'whole 1b'])
  expect(screen.getByText('brief 7a')).toHaveStyle({ height: 88 })

  screen.rerender(list(false, [7, 1]))
  await screen.findByText('whole 7a')
  screen.rerender(list(true, [7, 8]))
  expect(rows()).toEqual(['whole 7a', 'whole 7b', 'brief 8a', 'brief 8b'])
})
