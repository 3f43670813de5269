import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Selection } from '../../hooks/useSelection.ts';
import Button from './Button.tsx';
import TitleHeader from './TitleHeader.tsx';

type Props = { selection: Selection<unknown> };

const SelectionHeader = ({ selection }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <TitleHeader title={t('selection.count', { count: selection.chosen.length })}>
      <Button kind="plain" label={t('selection.all')} onPress={selection.chooseAll} />
      <Button kind="plain" label={t('cancel')} onPress={selection.clear} />
    </TitleHeader>
  );
};

export default SelectionHeader;
