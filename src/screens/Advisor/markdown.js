import { MarkdownIt } from 'react-native-markdown-display';

const HEADING_MARKER = /^#{1,6} +/;
const INTRAWORD_ASTERISK = /([\w)])\*(?=\w)/g;

// The `zero` preset parses nothing else, so an answer cannot load an image, a link or HTML.
export const answerParser = MarkdownIt('zero').enable([
  'emphasis',
  'escape',
  'heading',
  'list',
  'newline',
  'table',
]);

// CommonMark reads the asterisks of "2*25 mg, then 1*25 mg" as emphasis, which shows "225 mg".
answerParser.core.ruler.before('block', 'escape_asterisks', state => {
  state.src = state.src.replace(INTRAWORD_ASTERISK, '$1\\*');
});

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
