import type { PublicLook } from '@pleat/core/api/explore';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/metrics.ts';
import Badge from '../common/Badge.tsx';

type Props = { look: Pick<PublicLook, 'occasion' | 'styleTags' | 'wearPreference'> };

const LookBadges = ({ look: { occasion, styleTags, wearPreference } }: Props): ReactElement => {
  const { t } = useTranslation('terms');
  const labels = [
    occasion && t(`occasion.${occasion}`),
    ...styleTags.map((tag) => t(`style.${tag}`)),
    t(`wear.${wearPreference}`),
  ];
  return (
    <View style={styles.badges}>
      {compact(labels).map((label) => (
        <Badge key={label} label={label} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs } });

export default LookBadges;
