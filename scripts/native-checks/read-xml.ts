import { readFileSync } from 'node:fs';

import { filter, parse, type TNode } from 'txml/txml';

/** Returns the `tagName` elements at any depth, in document order. */
export function readXmlElements(filePath: string, tagName: string): TNode[] {
  return filter(parse(readFileSync(filePath, 'utf8')), (element) => element.tagName === tagName);
}

export function listChildElements(element: TNode): TNode[] {
  return element.children.filter((child) => typeof child !== 'string');
}
