import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import CheckCircle from './CheckCircle.tsx';
import Touchable from './Touchable.tsx';

export type TileBehavior = {
  onPress: () => void;
  onLongPress?: () => void;
  /** Given only in selection mode. */
  checked?: boolean;
  style?: StyleProp<ViewStyle>;
};

type Props = TileBehavior & {
  label: string;
  children: ReactNode;
  /** Words under the picture. A tap on them counts too. */
  caption?: ReactNode;
};

const SelectableTile = ({ label, onPress, onLongPress, checked, style, children, caption }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={label}
      // A browser would replace a button mid-press if its role changed, so the tile is a link until it is a checkbox.
      role={checked === undefined ? 'link' : 'checkbox'}
      aria-checked={checked}
      onPress={onPress}
      onLongPress={onLongPress}
      accessibilityActions={onLongPress && [{ name: 'longpress', label: t('selection.start') }]}
      onAccessibilityAction={onLongPress}
      style={[styles.tile, style]}
    >
      <View>
        {children}
        {checked && <View style={styles.outline} />}
        {checked !== undefined && <CheckCircle checked={checked} style={styles.check} />}
      </View>
      {caption}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: { gap: space.xs },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: colors.accentOutline,
  },
  check: { position: 'absolute', top: space.sm, right: space.sm },
});

export default SelectableTile;
