import { render } from '@testing-library/react-native';
import { View } from 'react-native';

import { findStretchedRows } from './support/find-stretched-rows';

test.each([
  [{}, 1],
  [{ height: 44 }, 0],
  [{ flex: 1 }, 0],
])('a nested row with a growing child and style %j is reported %i times', (rowStyle, expectedCount) => {
  const { toJSON } = render(
    <View style={{ flexDirection: 'row', alignItems: 'center' }}>
      <View style={{ flexDirection: 'row', ...rowStyle }}>
        <View style={{ flexGrow: 1 }} />
      </View>
    </View>,
  );
  expect(findStretchedRows(toJSON())).toHaveLength(expectedCount);
});
