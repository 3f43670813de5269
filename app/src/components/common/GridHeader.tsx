import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Selection } from '../../hooks/useSelection.ts';
import IconButton from './IconButton.tsx';
import SearchField from './SearchField.tsx';
import SelectionHeader from './SelectionHeader.tsx';
import TitleHeader from './TitleHeader.tsx';

type Props = {
  title: string;
  selection: Selection<unknown>;
  search: { label: string; value: string; onChange: (value: string) => void };
  children?: ReactNode;
};

/** A grid's title and buttons, with a search that opens beneath them. Selection mode takes the title's place. */
const GridHeader = ({ title, selection, search, children }: Props): ReactElement => {
  const { t } = useTranslation();
  const [searching, setSearching] = useState(false);

  const toggleSearch = (): void => {
    setSearching(!searching);
    search.onChange('');
  };

  return (
    <>
      {selection.active ? (
        <SelectionHeader selection={selection} />
      ) : (
        <TitleHeader title={title}>
          <IconButton
            icon={searching ? 'magnify-close' : 'magnify'}
            label={searching ? t('closeSearch') : search.label}
            onPress={toggleSearch}
          />
          {children}
        </TitleHeader>
      )}
      {searching && <SearchField autoFocus {...search} />}
    </>
  );
};

export default GridHeader;
