import { closetOrders } from '@pleat/core/closet/order';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ClosetView } from '../../hooks/useClosetView.ts';
import { useTerms } from '../../hooks/useTerms.ts';
import { setClosetOrder, usePreferences } from '../../stores/preferences.ts';
import Button from '../common/Button.tsx';
import ChipGroup from '../common/ChipGroup.tsx';
import IconButton from '../common/IconButton.tsx';
import Sheet from '../common/Sheet.tsx';
import SwitchRow from '../common/SwitchRow.tsx';

type Props = { view: ClosetView };

/** The filter button and the sheet that it opens. */
const ClosetFilters = ({ view }: Props): ReactElement => {
  const { t } = useTranslation('closet');
  const terms = useTerms();
  const [open, setOpen] = useState(false);
  const order = usePreferences((preferences) => preferences.closetOrder);
  const { settings, change } = view;

  const footer = (
    <>
      <Button label={t('filters.show', { count: view.shown.length })} onPress={() => setOpen(false)} />
      <Button kind="secondary" label={t('filters.clear')} disabled={view.activeFilters === 0} onPress={view.clear} />
    </>
  );

  return (
    <>
      <IconButton
        icon="filter-variant"
        label={t('filters.title')}
        count={view.activeFilters}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('filters.title')} onClose={() => setOpen(false)} footer={footer}>
          <ChipGroup
            scroll
            label={t('filters.order')}
            options={closetOrders.map((value) => ({ value, label: t(`order.${value}`) }))}
            value={order}
            onChange={setClosetOrder}
          />
          <ChipGroup
            multiple
            scroll
            label={t('field.colors')}
            options={terms.colors}
            value={settings.colors}
            onChange={(colors) => change({ colors })}
          />
          <ChipGroup
            multiple
            label={t('field.seasons')}
            options={terms.seasons}
            value={settings.seasons}
            onChange={(seasons) => change({ seasons })}
          />
          <ChipGroup
            multiple
            label={t('field.laundry')}
            options={terms.laundryStates}
            value={settings.laundry}
            onChange={(laundry) => change({ laundry })}
          />
          <View>
            <SwitchRow
              label={t('filters.favorites')}
              value={settings.favorite}
              onChange={(favorite) => change({ favorite })}
            />
            <SwitchRow
              label={t('filters.archived')}
              value={settings.archived}
              onChange={(archived) => change({ archived })}
            />
          </View>
        </Sheet>
      )}
    </>
  );
};

export default ClosetFilters;
