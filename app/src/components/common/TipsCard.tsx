import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { space } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import Card from './Card.tsx';
import Icon, { type IconName } from './Icon.tsx';

type Props = { title: string; lines: readonly string[]; icon?: IconName };

const TipsCard = ({ title, lines, icon = 'check' }: Props): ReactElement => (
  <Card style={styles.card}>
    <AppText variant="cardTitle" role="heading">
      {title}
    </AppText>
    {lines.map((line) => (
      <View key={line} style={styles.line}>
        <Icon name={icon} size={20} color={colors.accentText} />
        <AppText variant="detail" tone="secondary" style={styles.words}>
          {line}
        </AppText>
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: space.sm },
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});

export default TipsCard;
