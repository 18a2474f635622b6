import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VirtualList } from '@/components/ui/virtual-list';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 1000, height: 64 } } };

const createList = (data) => <VirtualList data={data} renderItem={({ item }) => <Text>{item}</Text>} />;

function getLayoutHandler(text) {
  let node = screen.getByText(text);
  while (!node.props.onLayout) node = node.parent;
  return node.props.onLayout;
}

test('the layout event of a row that arrives after its removal is ignored', async () => {
  jest.useFakeTimers();
  render(createList(['one', 'two', 'three']));
  const handleLayout = getLayoutHandler('three');
  screen.rerender(createList(['one']));
  await act(() => jest.runAllTimersAsync());
  expect(() => handleLayout(LAYOUT_EVENT)).not.toThrow();
});
