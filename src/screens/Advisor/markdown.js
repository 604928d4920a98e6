import { MarkdownIt } from 'react-native-markdown-display';

const HEADING_MARKER = /^#{1,6} +/;

// The `zero` preset parses nothing else, so an answer cannot load an image, a link or HTML.
export const answerParser = MarkdownIt('zero').enable([
  'emphasis',
  'escape',
  'heading',
  'list',
  'newline',
  'table',
]);

function removeLineMarkup(line) {
  const [{ children }] = answerParser.parseInline(
    line.replace(HEADING_MARKER, ''),
    {},
  );
  return children.map(token => token.content).join('');
}

/** Removes emphasis and heading markers. List markers stay, because they read as plain text. */
export function convertToPlainText(markdown) {
  return markdown.split('\n').map(removeLineMarkup).join('\n');
}
