import type { TryOn } from '@pleat/core/api/tryOn';
import { localDay } from '@pleat/core/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDayLabel } from '../../hooks/useDayLabel.ts';
import { space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Badge from '../common/Badge.tsx';
import Picture from '../common/Picture.tsx';
import SelectableTile, { type TileBehavior } from '../common/SelectableTile.tsx';
import CoverTile from '../outfit/CoverTile.tsx';

type Props = TileBehavior & { tryOn: TryOn };

const TryOnTile = ({ tryOn, ...behavior }: Props): ReactElement => {
  const { t } = useTranslation('tryOn');
  const day = useDayLabel()(localDay(new Date(tryOn.at)));
  const source = t(`source.${tryOn.source}`);
  return (
    <SelectableTile
      label={t('history.tile', { quality: t(`quality.${tryOn.quality}`), source, day })}
      caption={
        <AppText variant="caption" tone="secondary">
          {day}
        </AppText>
      }
      {...behavior}
    >
      <CoverTile>
        <Picture url={tryOn.imageUrl} fit="cover" personal />
        <Badge label={source} style={styles.badge} />
      </CoverTile>
    </SelectableTile>
  );
};

const styles = StyleSheet.create({ badge: { position: 'absolute', left: space.sm, bottom: space.sm } });

export default TryOnTile;
