import { createElementRemover } from '@/lib/formats/xml/create-element-remover';

const removeElements = createElementRemover(['<Key>', '<Property name="Pitch">']);

test('removes each listed element with its children', () => {
  expect(removeElements('<a><Key><Mode>1</Mode></Key><b/><Property name="Pitch">C</Property></a>')).toBe('<a><b/></a>');
});

test.each([
  ['an element with another attribute value', '<Property name="Fret">3</Property>'],
  ['an element whose name only starts alike', '<Keyboard>1</Keyboard>'],
  ['an element that ends in the next chunk', '<a/><Key><Mode>'],
  ['a start tag in a CDATA section', '<Text><![CDATA[<Key> change]]></Text><Time>3/4</Time><Key>1</Key>'],
  ['a start tag in a comment', '<!-- <Key> --><Time>3/4</Time><Key>1</Key>'],
  ['an element with its end tag in a comment', '<Key><!-- </Key> --></Key>'],
])('keeps %s', (_, text) => {
  expect(removeElements(text)).toBe(text);
});
