import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { PracticeBars } from '@/features/progress/charts/practice-bars';

test('each bar is as high as its share of the rounded axis', () => {
  const periods = [0, 5, 15].map((minutes, index) => ({
    startDate: new Date(2026, 0, index + 1),
    practiceMs: minutes * 60_000,
  }));
  render(<PracticeBars periods={periods} />);
  const heights = screen.toJSON().children.map(({ props }) => StyleSheet.flatten(props.style).height);
  expect(heights).toEqual(['0%', '25%', '75%']);
});
