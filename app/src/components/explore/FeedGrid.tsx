import type { Feed } from '@pleat/core/api/explore';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLooks } from '../../hooks/useLooks.ts';
import EmptyState from '../common/EmptyState.tsx';
import type { FeedFilter } from './FeedFilters.tsx';
import LookGrid from './LookGrid.tsx';
import LookTile from './LookTile.tsx';

type Props = { feed: Feed; filter: FeedFilter; onClearFilter: () => void; onFindMembers: () => void };

const icons = { latest: 'compass-outline', following: 'account-heart-outline', filtered: 'magnify' } as const;

const FeedGrid = ({ feed, filter, onClearFilter, onFindMembers }: Props): ReactElement => {
  const { t } = useTranslation('explore');
  const navigation = useNavigation();
  const query = useLooks('/explore', { feed, ...filter });

  const cause = (filter.style ?? filter.wear) ? 'filtered' : feed;
  const remedies = {
    latest: () => navigation.navigate('Tabs', { screen: 'Outfits' }),
    following: onFindMembers,
    filtered: onClearFilter,
  };

  return (
    <LookGrid
      // Another list starts at its own top.
      key={[feed, filter.style, filter.wear].join()}
      query={query}
      renderTile={(look) => <LookTile look={look} />}
      empty={
        <EmptyState
          icon={icons[cause]}
          title={t(`empty.${cause}.title`)}
          message={t(`empty.${cause}.message`)}
          action={{ label: t(`empty.${cause}.action`), onPress: remedies[cause] }}
        />
      }
    />
  );
};

export default FeedGrid;
