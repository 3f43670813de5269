import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { space, touchTarget } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import Card from './Card.tsx';
import Icon, { type IconName } from './Icon.tsx';
import Touchable from './Touchable.tsx';

type Props = {
  title: string;
  lines: readonly string[];
  icon?: IconName;
  /** Given, a tap on the title opens and closes the card, and this holds until the first tap. */
  folded?: boolean;
};

const TipsCard = ({ title, lines, icon = 'check', folded }: Props): ReactElement => {
  const [open = !folded, setOpen] = useState<boolean>();
  const heading = (
    <AppText variant="cardTitle" role="heading">
      {title}
    </AppText>
  );
  return (
    <Card style={styles.card}>
      {folded === undefined ? (
        heading
      ) : (
        <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.toggle}>
          {heading}
          <Icon name={open ? 'chevron-up' : 'chevron-down'} />
        </Touchable>
      )}
      {open &&
        lines.map((line) => (
          <View key={line} style={styles.line}>
            <Icon name={icon} size={20} color={colors.accentText} />
            <AppText variant="detail" tone="secondary" style={styles.words}>
              {line}
            </AppText>
          </View>
        ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.sm },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: touchTarget,
    marginVertical: -space.sm,
  },
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});

export default TipsCard;
