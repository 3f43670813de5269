import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import type { IconName } from './Icon.tsx';
import IconDisc from './IconDisc.tsx';
import Touchable from './Touchable.tsx';

type Props = {
  /** An icon for the usual disc, or a picture of the caller's own. */
  leading: IconName | ReactElement;
  title: string;
  description?: string;
  /** A last line, such as a date, that a long description cannot push out. */
  footnote?: string;
  trailing?: ReactNode;
  onPress: () => unknown;
  disabled?: boolean;
  accessibilityLabel?: string;
};

const OptionCard = ({
  leading,
  title,
  description,
  footnote,
  trailing,
  onPress,
  disabled,
  accessibilityLabel,
}: Props): ReactElement => (
  <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} disabled={disabled} style={styles.card}>
    {typeof leading === 'string' ? <IconDisc icon={leading} /> : leading}
    <View style={styles.words}>
      <AppText variant="cardTitle" numberOfLines={2}>
        {title}
      </AppText>
      {!!description && (
        <AppText variant="detail" tone="secondary" numberOfLines={3}>
          {description}
        </AppText>
      )}
      {!!footnote && (
        <AppText variant="detail" tone="secondary">
          {footnote}
        </AppText>
      )}
    </View>
    {trailing}
  </Touchable>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.tile,
  },
  words: { flex: 1, gap: 2 },
});

export default OptionCard;
