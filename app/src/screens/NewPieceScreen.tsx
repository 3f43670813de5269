import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import NewPieceForm from '../components/closet/NewPieceForm.tsx';
import DetailHeader from '../components/common/DetailHeader.tsx';
import MissingPage from '../components/common/MissingPage.tsx';
import Screen from '../components/common/Screen.tsx';
import { useAccount } from '../hooks/useAccount.ts';

type Props = StaticScreenProps<{ id: string }>;

const NewPieceScreen = ({ route }: Props): ReactElement => {
  const { t } = useTranslation(['closet', 'lens']);
  const { imports } = useAccount();
  const { id } = route.params;
  // Read once, so that the form stays as it is if the lens answers while the member is typing.
  const proposal = useMemo(() => imports.state.getState().proposals.find((one) => one.id === id), [imports, id]);

  if (!proposal) return <MissingPage icon="hanger" title={t('lens:gone')} />;
  return (
    <Screen>
      <DetailHeader title={t('add.title')} />
      <NewPieceForm key={id} proposal={proposal} />
    </Screen>
  );
};

export default NewPieceScreen;
