import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PiecePage from '../components/closet/PiecePage.tsx';
import MissingPage from '../components/common/MissingPage.tsx';
import { useRecord } from '../hooks/useRecords.ts';

type Props = StaticScreenProps<{ id: string }>;

const PieceScreen = ({ route }: Props): ReactElement => {
  const { t } = useTranslation('closet');
  const piece = useRecord('piece', route.params.id);
  return piece ? <PiecePage key={piece.id} piece={piece} /> : <MissingPage icon="hanger" title={t('gone')} />;
};

export default PieceScreen;
