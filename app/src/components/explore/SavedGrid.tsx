import { savedLookPageSchema } from '@pleat/core/api/explore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSaveLook } from '../../hooks/useLook.ts';
import { usePagedQuery } from '../../hooks/usePagedQuery.ts';
import { space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import EmptyState from '../common/EmptyState.tsx';
import IconDisc from '../common/IconDisc.tsx';
import CoverTile from '../outfit/CoverTile.tsx';
import LookGrid from './LookGrid.tsx';
import LookTile from './LookTile.tsx';

const SavedGrid = (): ReactElement => {
  const { t } = useTranslation('explore');
  const query = usePagedQuery('/saved-looks', savedLookPageSchema);
  const save = useSaveLook();

  return (
    <LookGrid
      query={query}
      renderTile={({ id, look }) =>
        look ? (
          <LookTile look={look} />
        ) : (
          <CoverTile style={styles.gone}>
            <IconDisc icon="eye-off-outline" />
            <AppText variant="detail" tone="secondary" centered>
              {t('look.goneShort')}
            </AppText>
            <Button kind="plain" label={t('look.remove')} onPress={() => save(id, false)} />
          </CoverTile>
        )
      }
      empty={<EmptyState icon="bookmark-outline" title={t('empty.saved.title')} message={t('empty.saved.message')} />}
    />
  );
};

const styles = StyleSheet.create({
  gone: { alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.sm },
});

export default SavedGrid;
