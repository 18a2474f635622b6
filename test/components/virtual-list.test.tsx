import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, Text } from 'react-native';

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

// The viewport of 900 points shows the first 15 rows of 64.
const LONG_DATA = Array.from({ length: 500 }, (_, index) => `row ${index + 1}`);

async function renderLongList() {
  jest.useFakeTimers();
  render(createList(LONG_DATA));
  await act(() => jest.runAllTimersAsync());
}

test('a list that has not scrolled mounts only its visible rows', async () => {
  await renderLongList();
  expect(screen.getByText('row 15')).toBeOnTheScreen();
  expect(screen.queryByText('row 17')).toBeNull();
});

async function scrollThrough(offsets) {
  for (const y of offsets) {
    fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), { nativeEvent: { contentOffset: { x: 0, y } } });
    await act(() => jest.runAllTimersAsync());
  }
}

test('a long list scrolls to its last row', async () => {
  await renderLongList();
  await scrollThrough([5, 500 * 64 - 900]);
  expect(screen.getByText('row 500')).toBeOnTheScreen();
});

test('a scrolling list mounts rows ahead of its viewport', async () => {
  await renderLongList();
  await scrollThrough([5, 10]);
  expect(screen.getByText('row 19')).toBeOnTheScreen();
});
