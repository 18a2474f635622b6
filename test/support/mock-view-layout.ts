import { View } from 'react-native';

/** Jest has no layout engine, so every measured view gets this frame. */
const VIEW_LAYOUT = { x: 0, y: 0, width: 1000, height: 400 };

const unmeasuredViews = new Set<View>();

// React Native's preset mocks `View` with a class. Recording its instances avoids a search of the whole element tree.
Object.assign(View.prototype, {
  componentDidMount() {
    unmeasuredViews.add(this);
  },
  componentWillUnmount() {
    unmeasuredViews.delete(this);
  },
});

/** Returns the mounted views that have an `onLayout` handler and have not received a layout. */
export function findUnmeasuredViews() {
  return [...unmeasuredViews].filter((view) => view.props.onLayout);
}

export function reportLayout(view) {
  unmeasuredViews.delete(view);
  view.props.onLayout({ nativeEvent: { layout: VIEW_LAYOUT }, persist: () => undefined });
}
