import type { TryOn } from '@pleat/core/api/tryOn';
import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline.ts';
import { usePieceLabel } from '../../hooks/usePieceLabel.ts';
import { useTryOnEngine } from '../../hooks/useTryOnEngine.ts';
import { useTryOnRequest } from '../../hooks/useTryOnRequest.ts';
import { confirm } from '../../stores/overlays.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import ScrollPage from '../common/ScrollPage.tsx';
import BeforeAfter from './BeforeAfter.tsx';
import SaveToOutfitBar from './SaveToOutfitBar.tsx';
import TryOnStatus from './TryOnStatus.tsx';

type Props = { tryOn: TryOn; onRegenerated: (id: string) => void };

const ResultPage = ({ tryOn, onRegenerated }: Props): ReactElement => {
  const { t } = useTranslation('tryOn');
  const online = useOnline();
  const labelOf = usePieceLabel();
  const engine = useTryOnEngine();
  const request = useTryOnRequest(onRegenerated);
  const leftOut = uniq(tryOn.leftOut.map((kind) => labelOf({ ...kind, colors: [], pattern: null })));

  const regenerate = async (): Promise<void> => {
    const repeats = tryOn.quality === 'preview' && engine.quality === 'preview';
    const question = { title: t('result.sameTitle'), message: t('result.sameMessage') };
    if (!repeats || (await confirm({ ...question, confirmLabel: t('result.regenerate') }))) request.ask(tryOn.input);
  };

  return (
    <>
      <ScrollPage>
        <BeforeAfter tryOn={tryOn} />
        <TryOnStatus request={request} />
        <AppText variant="detail" tone="secondary">
          {leftOut.length > 0 && `${t('result.leftOut', { kinds: leftOut.join(', ') })} `}
          {t(`result.note.${tryOn.quality}`)}
        </AppText>
        {engine.state === 'ready' && (
          <Button
            kind="secondary"
            icon="refresh"
            label={t('result.regenerate')}
            disabled={!online || request.status === 'waiting'}
            onPress={regenerate}
          />
        )}
      </ScrollPage>
      {request.status !== 'waiting' && <SaveToOutfitBar tryOn={tryOn} />}
    </>
  );
};

export default ResultPage;
