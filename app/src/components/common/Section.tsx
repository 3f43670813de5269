import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import Button from './Button.tsx';

type Props = {
  title: string;
  hint?: string;
  action?: ReactNode;
  /** A text link at the end of the heading. */
  link?: { label: string; onPress: () => unknown };
  children: ReactNode;
};

const Section = ({ title, hint, action, link, children }: Props): ReactElement => (
  <View role="group" aria-label={title} style={styles.section}>
    <View style={styles.heading}>
      <View style={styles.words}>
        <AppText variant="section" role="heading">
          {title}
        </AppText>
        {!!hint && (
          <AppText variant="detail" tone="secondary">
            {hint}
          </AppText>
        )}
      </View>
      {action}
      {link && <Button kind="plain" {...link} style={styles.link} />}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: space.md, paddingTop: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center' },
  // Its padding hangs outside, so that the words end at the gutter and the heading keeps its height.
  link: { marginRight: -space.md, marginVertical: -space.md },
  words: { flex: 1, gap: space.xs },
});

export default Section;
