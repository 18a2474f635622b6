export type GpifVersion = 6 | 7;

/** The fixture kit in articulation order, with each sound's element and variation in version 6. */
export const KIT = [
  { inputId: 38, outputKey: 38, element: 1, variation: 0 },
  { inputId: 91, outputKey: 38, element: 1, variation: 1 },
  { inputId: 37, outputKey: 37, element: 1, variation: 2 },
  { inputId: 42, outputKey: 42, element: 10, variation: 0 },
  { inputId: 92, outputKey: 46, element: 10, variation: 1 },
  { inputId: 44, outputKey: 44, element: 11, variation: 0 },
  { inputId: 35, outputKey: 35, element: 0, variation: 0 },
  { inputId: 45, outputKey: 45, element: 6, variation: 0 },
  { inputId: 49, outputKey: 49, element: 13, variation: 0 },
  { inputId: 53, outputKey: 53, element: 15, variation: 2 },
  { inputId: 56, outputKey: 56, element: 3, variation: 0 },
  { inputId: 84, outputKey: 53, element: 99, variation: 0 },
  { inputId: 52, outputKey: 52, element: 16, variation: 0 },
  { inputId: 55, outputKey: 55, element: 14, variation: 0 },
  { inputId: 57, outputKey: 57, element: 12, variation: 0 },
];

/** Writes nothing for absent or `false` content. */
export function writeElement(
  tagName: string,
  content: string | number | string[] | false | undefined,
  attributes = '',
): string {
  if (content === undefined || content === false) return '';
  return `<${tagName}${attributes && ` ${attributes}`}>${[content].flat().join('')}</${tagName}>\n`;
}

export function writeText(tagName: string, text = ''): string {
  return writeElement(tagName, `<![CDATA[${text}]]>`);
}

export function writeProperty(name: string, tagName: string, value: string | number): string {
  return writeElement('Property', writeElement(tagName, value), `name="${name}"`);
}
