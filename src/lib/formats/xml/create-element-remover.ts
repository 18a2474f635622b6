const TAG_NAME = /\w+/;

/** A tag inside a comment or a CDATA section is only text. */
function hasTextDelimiter(element: string): boolean {
  return element.includes('<!') || element.includes(']]>') || element.includes('-->');
}

/**
 * Returns a function that removes from XML text the complete elements that start with one of `startTags`, spelled
 * exactly so. Such an element must not nest another of its name. Finding an end tag takes a fraction of the time
 * that building the element's tree does.
 */
export function createElementRemover(startTags: readonly string[]): (text: string) => string {
  if (startTags.length === 0) return (text) => text;
  const endTagsByStartTag = new Map(startTags.map((startTag) => [startTag, `</${TAG_NAME.exec(startTag)?.[0]}>`]));
  const startTagPattern = new RegExp(`<(?:${startTags.map((startTag) => startTag.slice(1)).join('|')})`, 'g');
  return (text) => {
    let keptText = '';
    let keptPosition = 0;
    startTagPattern.lastIndex = 0;
    for (let match = startTagPattern.exec(text); match; match = startTagPattern.exec(text)) {
      const endTag = endTagsByStartTag.get(match[0]) ?? '';
      const endTagPosition = text.indexOf(endTag, match.index);
      if (endTagPosition === -1) break;
      startTagPattern.lastIndex = endTagPosition + endTag.length;
      if (hasTextDelimiter(text.slice(match.index, endTagPosition))) continue;
      keptText += text.slice(keptPosition, match.index);
      keptPosition = startTagPattern.lastIndex;
    }
    return keptText + text.slice(keptPosition);
  };
}
