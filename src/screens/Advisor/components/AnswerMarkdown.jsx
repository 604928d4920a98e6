import { useMemo } from 'react';
import { View } from 'react-native';
import Markdown from 'react-native-markdown-display';
import { Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { fonts, textVariants } from '../../../theme/tokens';
import { answerParser } from '../markdown';

function formatListMarker(list, itemIndex) {
  return list.type === 'ordered_list'
    ? `${(list.attributes.start ?? 1) + itemIndex}.`
    : '•';
}

const rules = {
  // The default bullet on iOS is a middle dot, which is too faint beside body text.
  list_item: (node, children, [list], styles) => (
    <View key={node.key} style={styles.list_item}>
      <Text color="muted">{formatListMarker(list, node.index)}</Text>
      <View style={styles.bullet_list_content}>{children}</View>
    </View>
  ),
};

function createStyles(colors) {
  const heading = { ...textVariants.label, fontWeight: 'normal' };
  return {
    body: { ...textVariants.body, color: colors.text, gap: 8 },
    paragraph: { marginTop: 0, marginBottom: 0 },
    strong: { fontFamily: fonts.semibold, fontWeight: 'normal' },
    bullet_list: { gap: 4 },
    ordered_list: { gap: 4 },
    list_item: { gap: 8 },
    table: { borderColor: colors.border },
    tr: { borderColor: colors.border },
    ...Object.fromEntries(
      [1, 2, 3, 4, 5, 6].map(level => [`heading${level}`, heading]),
    ),
  };
}

export function AnswerMarkdown({ text }) {
  const { colors } = useAppTheme();
  const styles = useMemo(() => createStyles(colors), [colors]);
  return (
    <Markdown markdownit={answerParser} rules={rules} style={styles}>
      {text}
    </Markdown>
  );
}
