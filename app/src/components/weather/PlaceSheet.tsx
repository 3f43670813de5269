import { placeListSchema, type Place } from '@pleat/core/api/places';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../hooks/useApi.ts';
import Button from '../common/Button.tsx';
import EmptyState from '../common/EmptyState.tsx';
import PickerList from '../common/PickerList.tsx';
import QueryState from '../common/QueryState.tsx';
import SearchField from '../common/SearchField.tsx';
import Sheet from '../common/Sheet.tsx';

export type ChosenPlace = Place & { label: string };

type Props = { title: string; onChange: (place: ChosenPlace) => unknown; onClear?: () => unknown; onClose: () => void };

const labelled = (place: Place): ChosenPlace => ({
  ...place,
  label: compact([place.name, place.region, place.country]).join(', '),
});

const PlaceSheet = ({ title, onChange, onClear, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const api = useApi();
  const [search, setSearch] = useState('');
  const q = search.trim();
  const searching = q.length >= 2;
  const query = useQuery({
    queryKey: ['places', q],
    queryFn: async ({ signal }) =>
      (await api.get('/places', placeListSchema, { query: { q }, signal })).items.map(labelled),
    enabled: searching,
    placeholderData: keepPreviousData,
  });

  const choose = (place?: ChosenPlace): void => {
    onClose();
    if (place) onChange(place);
  };

  const clear = (): void => {
    onClose();
    onClear?.();
  };

  return (
    <Sheet
      tall
      title={title}
      onClose={onClose}
      footer={onClear && !searching && <Button kind="secondary" label={t('clear')} onPress={clear} />}
    >
      <SearchField autoFocus label={t('places.search')} value={search} onChange={setSearch} />
      {searching ? (
        <QueryState query={query}>
          {(places) =>
            places.length > 0 ? (
              <PickerList
                label={title}
                options={places.map(({ label }, value) => ({ value, label }))}
                value={null}
                onChange={(index) => choose(places[index])}
              />
            ) : (
              <EmptyState icon="map-search-outline" title={t('places.none')} message={t('places.noneHint')} />
            )
          }
        </QueryState>
      ) : (
        <EmptyState icon="map-marker-outline" title={t('places.prompt')} message={t('places.credit')} />
      )}
    </Sheet>
  );
};

export default PlaceSheet;
