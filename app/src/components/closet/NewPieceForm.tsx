import { pieceDefaults } from '@pleat/core/records/piece';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEdits } from '../../hooks/useEdits.ts';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.ts';
import { usePieceForm } from '../../hooks/usePieceForm.ts';
import { useProfile } from '../../hooks/useRecords.ts';
import { toast } from '../../stores/overlays.ts';
import Button from '../common/Button.tsx';
import FloatingBar from '../common/FloatingBar.tsx';
import IconButton from '../common/IconButton.tsx';
import ScrollPage from '../common/ScrollPage.tsx';
import PieceBasics from './PieceBasics.tsx';
import PieceHero from './PieceHero.tsx';
import PiecePurchase from './PiecePurchase.tsx';
import PieceStyling from './PieceStyling.tsx';

type Props = { uri: string; remaining: number; onNext: () => void };

const NewPieceForm = ({ uri, remaining, onNext }: Props): ReactElement => {
  const { t } = useTranslation('closet');
  const navigation = useNavigation();
  const edits = useEdits();
  const form = usePieceForm({ ...pieceDefaults, name: '', category: null, currency: useProfile().currency });
  const allowLeaving = useLeaveGuard(true);

  const save = (): Promise<void> =>
    form.submit(async (description) => {
      await edits.create('piece', { ...description, imageUrl: await edits.keepPhoto(uri) });
      toast(t('add.added', { name: description.name }));
      if (remaining > 0) {
        onNext();
        return;
      }
      allowLeaving();
      navigation.navigate('Tabs', { screen: 'Closet' }, { pop: true });
    });

  return (
    <>
      <ScrollPage>
        <PieceHero short url={uri} label={t('add.photo')}>
          {remaining > 0 && <IconButton icon="skip-next-outline" fill="page" label={t('add.skip')} onPress={onNext} />}
        </PieceHero>
        <PieceBasics form={form} />
        <PieceStyling form={form} />
        <PiecePurchase form={form} />
      </ScrollPage>
      <FloatingBar>
        <Button label={remaining > 0 ? t('add.saveAndNext', { count: remaining }) : t('add.save')} onPress={save} />
      </FloatingBar>
    </>
  );
};

export default NewPieceForm;
