import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';

type Props = { title: string; hint?: string; action?: ReactNode; children: ReactNode };

const Section = ({ title, hint, action, children }: Props): ReactElement => (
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
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: space.md, paddingTop: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: space.xs },
});

export default Section;
