import { StyleSheet } from 'react-native';

function getStyle(node) {
  return StyleSheet.flatten(node.props.style) ?? {};
}

function isWidthDefinite(style, parentStyle, isParentWidthDefinite) {
  if (style.width !== undefined || style.position === 'absolute') return true;
  if (parentStyle.flexDirection?.startsWith('row')) return style.flex > 0 || style.flexBasis !== undefined;
  return isParentWidthDefinite && (style.alignSelf ?? parentStyle.alignItems ?? 'stretch') === 'stretch';
}

function getText(node) {
  return typeof node === 'string' ? node : (node.children ?? []).map(getText).join(' ');
}

/**
 * Returns the text of each row in the rendered `tree` that fits its content in a browser but fills its parent on a
 * device. Yoga's StretchFlexBasis erratum does that to a row with a growing child and no definite width or height.
 */
export function findStretchedRows(tree, parentStyle = {}, isParentWidthDefinite = true): string[] {
  const nodes = [tree].flat().filter((node) => node?.props);
  return nodes.flatMap((node) => {
    const style = getStyle(node);
    const hasDefiniteWidth = node.type === 'Modal' || isWidthDefinite(style, parentStyle, isParentWidthDefinite);
    const childStyles = (node.children ?? []).filter((child) => child.props).map(getStyle);
    const hasGrowingChild = childStyles.some(({ flex, flexGrow }) => flex > 0 || flexGrow > 0);
    const isContentSized = !hasDefiniteWidth && style.height === undefined;
    if (style.flexDirection === 'row' && hasGrowingChild && isContentSized) return getText(node);
    return findStretchedRows(node.children, style, hasDefiniteWidth);
  });
}
