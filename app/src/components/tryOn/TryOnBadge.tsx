import type { TryOnInput } from '@pleat/core/api/tryOn';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTryOnEngine } from '../../hooks/useTryOnEngine.ts';
import { touchTarget } from '../../styles/metrics.ts';
import Badge from '../common/Badge.tsx';
import Touchable from '../common/Touchable.tsx';

type Props = { subject: TryOnInput; name: string; style: StyleProp<ViewStyle> };

/** The way into try-on from a tile, in the corner that `style` gives. */
const TryOnBadge = ({ subject, name, style }: Props): ReactElement | null => {
  const { t } = useTranslation('tryOn');
  const navigation = useNavigation();
  if (useTryOnEngine().state === 'unavailable') return null;

  return (
    <Touchable
      aria-label={t('actionNamed', { name })}
      onPress={() => navigation.navigate('TryOn', subject)}
      style={[styles.corner, style]}
    >
      <Badge icon="human" label={t('action')} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  corner: { position: 'absolute', minHeight: touchTarget, justifyContent: 'center' },
});

export default TryOnBadge;
