import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { colors } from '../../styles/colors.ts';
import { space } from '../../styles/metrics.ts';
import { fonts, textStyles } from '../../styles/typography.ts';

type Props = { markdown: string };

// Nothing else is parsed, so a reply can neither load an image nor open a link.
const parser = new MarkdownIt('zero').enable(['list', 'emphasis', 'escape', 'newline']);

const ReplyText = ({ markdown }: Props): ReactElement => (
  <Markdown markdownit={parser} style={styles}>
    {markdown}
  </Markdown>
);

const styles = StyleSheet.create({
  body: { ...textStyles.body, color: colors.ink, gap: space.sm },
  paragraph: { marginTop: 0, marginBottom: 0 },
  strong: { fontFamily: fonts.semibold, fontWeight: 'normal' },
  bullet_list: { gap: space.xs },
  bullet_list_icon: { marginLeft: 0, marginRight: space.sm },
  // The library's `flex: 1` has no width of its own, which would squeeze a list under a short heading.
  bullet_list_content: { flex: -1 },
});

export default ReplyText;
