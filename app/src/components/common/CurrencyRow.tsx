import { currencies } from '@pleat/core/money/currency';
import { foldText } from '@pleat/core/closet/searchText';
import { partition } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailRow from './DetailRow.tsx';
import EmptyState from './EmptyState.tsx';
import PickerList from './PickerList.tsx';
import SearchField from './SearchField.tsx';
import Sheet from './Sheet.tsx';

type Props = { value: string; onChange: (currency: string) => unknown };

const options = currencies.map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));

const CurrencyRow = ({ value, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string | null>(null);
  const found = search === null ? [] : options.filter(({ label }) => foldText(label).includes(foldText(search)));

  const choose = (currency: string): void => {
    setSearch(null);
    onChange(currency);
  };

  return (
    <>
      <DetailRow label={t('currency')} value={value} onPress={() => setSearch('')} />
      {search !== null && (
        <Sheet tall title={t('currency')} onClose={() => setSearch(null)}>
          <SearchField label={t('searchCurrencies')} value={search} onChange={setSearch} />
          {found.length > 0 ? (
            <PickerList
              label={t('currency')}
              options={partition(found, (option) => option.value === value).flat()}
              value={value}
              onChange={choose}
            />
          ) : (
            <EmptyState icon="magnify" title={t('noCurrency')} />
          )}
        </Sheet>
      )}
    </>
  );
};

export default CurrencyRow;
