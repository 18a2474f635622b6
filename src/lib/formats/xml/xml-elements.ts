import type { TNode } from 'txml/txml';

/** Documents omit most elements that have their default value, so every accessor accepts a missing parent. */
type OptionalElement = TNode | undefined;

export function findChild(parent: OptionalElement, tagName: string): OptionalElement {
  if (!parent) return undefined;
  const { children } = parent;
  for (let index = 0; index < children.length; index++) {
    const child = children[index];
    if (typeof child !== 'string' && child.tagName === tagName) return child;
  }
  return undefined;
}

export function getElements(parent: TNode): TNode[] {
  return parent.children.filter((child): child is TNode => typeof child !== 'string');
}

export function getChildren(parent: OptionalElement, tagName: string): TNode[] {
  return (
    parent?.children.filter((child): child is TNode => typeof child !== 'string' && child.tagName === tagName) ?? []
  );
}

/** Returns the items of a list whose element is named in the plural, such as each `Sound` in `Sounds`. */
export function getListItems(parent: OptionalElement, itemTagName: string): TNode[] {
  return getChildren(findChild(parent, `${itemTagName}s`), itemTagName);
}

/** Returns the `Property` elements of `parent` by their `name` attribute. */
export function getProperties(parent: OptionalElement): Map<string | null, TNode> {
  const properties = getChildren(findChild(parent, 'Properties'), 'Property');
  return new Map(properties.map((property) => [property.attributes.name, property]));
}

/** Joins the element's text and CDATA sections. */
export function getText(element: OptionalElement): string {
  if (!element) return '';
  const { children } = element;
  let text = '';
  for (let index = 0; index < children.length; index++) {
    const child = children[index];
    if (typeof child === 'string') text += child;
  }
  return text.trim();
}

export function getChildText(parent: OptionalElement, tagName: string): string {
  return getText(findChild(parent, tagName));
}

/** Returns the whitespace-separated tokens of a child, such as a list of ids. */
export function getChildTokens(parent: OptionalElement, tagName: string): string[] {
  const text = getChildText(parent, tagName);
  return text ? text.split(/\s+/) : [];
}

export function parseNumber(text: string | null | undefined): number | undefined {
  const value = text ? Number(text) : NaN;
  return Number.isFinite(value) ? value : undefined;
}

export function getChildNumber(parent: OptionalElement, tagName: string): number | undefined {
  return parent && parseNumber(getChildText(parent, tagName));
}
