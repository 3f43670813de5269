import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import Card from './Card.tsx';
import ProgressBar from './ProgressBar.tsx';

type Props = { title: string; figure?: string; progress?: number; children?: ReactNode };

const ProgressCard = ({ title, figure, progress, children }: Props): ReactElement => (
  <Card>
    <View style={styles.heading}>
      <AppText variant="cardTitle" style={styles.title}>
        {title}
      </AppText>
      {!!figure && (
        <AppText variant="label" tone="secondary">
          {figure}
        </AppText>
      )}
    </View>
    <ProgressBar label={title} progress={progress} />
    {children}
  </Card>
);

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: space.sm },
  title: { flex: 1 },
});

export default ProgressCard;
