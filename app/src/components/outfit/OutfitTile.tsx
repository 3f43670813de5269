import type { Outfit } from '@pleat/core/records/outfit';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Badge from '../common/Badge.tsx';
import SelectableTile, { type TileBehavior } from '../common/SelectableTile.tsx';
import OutfitCover from './OutfitCover.tsx';

type Props = TileBehavior & { outfit: Outfit };

const OutfitTile = ({ outfit, ...behavior }: Props): ReactElement => {
  const { t } = useTranslation(['outfits', 'explore']);
  const flag = outfit.incomplete && t('incomplete.badge');
  const shown = outfit.visibility === 'public' && t('explore:publish.public.title');
  return (
    <SelectableTile
      label={compact([outfit.name, flag, shown]).join(', ')}
      caption={
        <AppText variant="chip" numberOfLines={1}>
          {outfit.name}
        </AppText>
      }
      {...behavior}
    >
      <OutfitCover look={outfit}>
        {!!flag && <Badge icon="alert-circle-outline" label={flag} style={styles.badge} />}
        {!!shown && <Badge icon="earth" label={shown} style={styles.public} />}
      </OutfitCover>
    </SelectableTile>
  );
};

const styles = StyleSheet.create({
  badge: { position: 'absolute', left: space.sm, bottom: space.sm },
  public: { position: 'absolute', left: space.sm, top: space.sm },
});

export default OutfitTile;
