import type { Outfit } from '@pleat/core/records/outfit';
import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { space, touchTarget } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Badge from '../common/Badge.tsx';
import SelectableTile, { type TileBehavior } from '../common/SelectableTile.tsx';
import OutfitCover from './OutfitCover.tsx';

type Props = TileBehavior & {
  outfit: Outfit;
  /** A control beside the name. `false` keeps its room, so that the grid holds still when it hides. */
  action?: ReactNode;
};

const OutfitTile = ({ outfit, action, ...behavior }: Props): ReactElement => {
  const { t } = useTranslation(['outfits', 'explore']);
  const flag = outfit.incomplete && t('incomplete.badge');
  const shown = outfit.visibility === 'public' && t('explore:publish.public.title');
  const hasAction = action !== undefined;
  return (
    <View>
      <SelectableTile
        label={compact([outfit.name, flag, shown]).join(', ')}
        caption={
          <View style={hasAction && styles.besideAction}>
            <AppText variant="chip" numberOfLines={hasAction ? 2 : 1}>
              {outfit.name}
            </AppText>
          </View>
        }
        {...behavior}
      >
        <OutfitCover look={outfit}>
          {!!flag && <Badge icon="alert-circle-outline" label={flag} style={styles.badge} />}
          {!!shown && <Badge icon="earth" label={shown} style={styles.public} />}
        </OutfitCover>
      </SelectableTile>
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  besideAction: { minHeight: touchTarget, justifyContent: 'center', paddingRight: 76 * PixelRatio.getFontScale() },
  badge: { position: 'absolute', left: space.sm, bottom: space.sm },
  public: { position: 'absolute', left: space.sm, top: space.sm },
});

export default OutfitTile;
