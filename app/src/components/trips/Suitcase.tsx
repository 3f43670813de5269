import { pictureOf } from '@pleat/core/records/piece';
import { packingList } from '@pleat/core/trips/packing';
import { clamp, compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecordMap } from '../../hooks/useRecords.ts';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Picture from '../common/Picture.tsx';

type Props = { looks: string[][] };

/** Every piece that the looks need, laid out in a drawn case. */
const Suitcase = ({ looks }: Props): ReactElement => {
  const { t } = useTranslation('trips');
  const pieces = compact(packingList(looks, [], useRecordMap('piece')).map(({ piece }) => piece));
  const columns = clamp(Math.ceil(Math.sqrt(pieces.length * 1.5)), 3, 8);
  return (
    <View style={styles.figure}>
      <AppText variant="title" role="heading" centered>
        {t('style.summary', { count: looks.length, pieces: pieces.length })}
      </AppText>
      <View style={styles.handle} />
      <View style={styles.shell}>
        {pieces.map((piece) => (
          <View key={piece.id} style={[styles.piece, { width: `${Math.floor(100 / columns)}%` }]}>
            <Picture url={pictureOf(piece)} label={piece.name} />
          </View>
        ))}
      </View>
      <View style={styles.feet}>
        <View style={styles.foot} />
        <View style={styles.foot} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  figure: { alignItems: 'center' },
  handle: {
    width: 88,
    height: 20,
    marginTop: space.md,
    borderWidth: 5,
    borderBottomWidth: 0,
    borderColor: colors.selected,
    borderTopLeftRadius: radius.tile,
    borderTopRightRadius: radius.tile,
  },
  shell: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    padding: space.sm,
    borderWidth: space.sm,
    borderColor: colors.accent,
    borderRadius: space.xl,
    backgroundColor: colors.tile,
  },
  piece: { aspectRatio: 1, padding: 2 },
  feet: { width: '76%', flexDirection: 'row', justifyContent: 'space-between' },
  foot: {
    width: space.xl,
    height: space.sm,
    borderBottomLeftRadius: radius.control,
    borderBottomRightRadius: radius.control,
    backgroundColor: colors.selected,
  },
});

export default Suitcase;
