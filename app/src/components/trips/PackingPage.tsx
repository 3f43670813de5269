import { limits } from '@pleat/core/limits';
import { needsWashing } from '@pleat/core/trips/packing';
import { groupBy } from 'es-toolkit';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.ts';
import type { Packing } from '../../hooks/usePacking.ts';
import { usePieceLookup } from '../../hooks/usePieces.ts';
import Button from '../common/Button.tsx';
import ButtonRow from '../common/ButtonRow.tsx';
import EmptyState from '../common/EmptyState.tsx';
import Notice from '../common/Notice.tsx';
import ProgressCard from '../common/ProgressCard.tsx';
import ScrollPage from '../common/ScrollPage.tsx';
import Section from '../common/Section.tsx';
import TextField from '../common/TextField.tsx';
import PiecesSheet from '../plan/PiecesSheet.tsx';
import PackingRow from './PackingRow.tsx';

type Props = { packing: Packing };

const PackingPage = ({ packing }: Props): ReactElement => {
  const { t } = useTranslation(['trips', 'terms']);
  const navigation = useNavigation();
  const piecesOf = usePieceLookup();
  const [typed, setTyped] = useState('');
  const [choosing, setChoosing] = useState(false);
  const { lines } = packing;
  const label = typed.trim();
  const packed = lines.filter((line) => line.packed).length;
  const toWash = lines.filter(needsWashing).length;
  const groups = groupBy(lines, ({ piece }) => (piece ? t(`terms:categories.${piece.category}`) : t('packing.things')));
  useLeaveGuard(label !== '');

  const addThing = async (): Promise<void> => {
    if (!label) return;
    await packing.addThing(label);
    setTyped('');
  };

  return (
    <ScrollPage>
      {lines.length > 0 ? (
        <ProgressCard
          title={t(packed === lines.length ? 'packing.done' : 'packing.progress')}
          figure={t('packing.figure', { packed, total: lines.length })}
          progress={packed / lines.length}
        />
      ) : (
        <EmptyState icon="bag-suitcase-outline" title={t('packing.emptyTitle')} message={t('packing.emptyMessage')} />
      )}
      {toWash > 0 && (
        <Notice
          inline
          icon="washing-machine"
          message={t('packing.toWash', { count: toWash })}
          action={{ label: t('packing.laundry'), onPress: () => navigation.navigate('Laundry') }}
        />
      )}
      {Object.entries(groups).map(([title, group]) => (
        <Section key={title} title={title}>
          {group.map((line) => (
            <PackingRow key={line.piece?.id ?? line.item?.id} line={line} packing={packing} />
          ))}
        </Section>
      ))}
      <TextField
        label={t('packing.more')}
        placeholder={t('packing.moreHint')}
        maxLength={limits.nameLength}
        returnKeyType="done"
        submitBehavior="submit"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => void addThing()}
      />
      <ButtonRow>
        <Button kind="secondary" icon="plus" label={t('packing.add')} disabled={!label} onPress={addThing} />
        <Button kind="secondary" icon="hanger" label={t('packing.addPieces')} onPress={() => setChoosing(true)} />
      </ButtonRow>
      {choosing && (
        <PiecesSheet
          title={t('packing.addPieces')}
          onChange={(ids) => packing.addPieces(piecesOf(ids))}
          onClose={() => setChoosing(false)}
        />
      )}
    </ScrollPage>
  );
};

export default PackingPage;
