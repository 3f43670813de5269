import { isUnderWay } from '@pleat/core/api/account';
import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ImportProgress from '../components/account/ImportProgress.tsx';
import ImportResult from '../components/account/ImportResult.tsx';
import AppText from '../components/common/AppText.tsx';
import Button from '../components/common/Button.tsx';
import DetailHeader from '../components/common/DetailHeader.tsx';
import FloatingBar from '../components/common/FloatingBar.tsx';
import Notice from '../components/common/Notice.tsx';
import QueryState from '../components/common/QueryState.tsx';
import Screen from '../components/common/Screen.tsx';
import ScrollPage from '../components/common/ScrollPage.tsx';
import TipsCard from '../components/common/TipsCard.tsx';
import { useAccountImport } from '../hooks/useAccountImport.ts';
import { useErrorMessage } from '../hooks/useErrorMessage.ts';
import { useLeaveGuard } from '../hooks/useLeaveGuard.ts';
import { useOnline } from '../hooks/useOnline.ts';
import { confirm, toast } from '../stores/overlays.ts';

const comes = ['closet', 'plans', 'stylist'] as const;
const stays = ['held', 'private', 'social'] as const;

const ImportScreen = (): ReactElement => {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const messageOf = useErrorMessage();
  const online = useOnline();
  const { latest, sent, sendingError, choose, resume, discard } = useAccountImport();
  const stopWords = { title: t('import.stop.title'), message: t('import.stop.message') };
  useLeaveGuard(sent !== undefined, stopWords);

  const { stage, done = 0, total = 0, added = {}, error } = latest.data ?? {};
  const idle = sent === undefined && !isUnderWay(stage);
  const finished = idle && stage === 'done';
  const cause = sendingError ? messageOf(sendingError) : error?.message;

  const stop = async (): Promise<void> => {
    const labels = { confirmLabel: t('import.stop.confirm'), cancelLabel: t('import.stop.goOn') };
    if (await confirm({ ...stopWords, ...labels, danger: true }))
      await discard().catch((failure: unknown) => toast(messageOf(failure)));
  };
  const openCloset = (): void => {
    // A result that stays on the server is only shown once more.
    discard().catch(noop);
    navigation.navigate('Tabs', { screen: 'Closet' }, { pop: true });
  };

  return (
    <Screen>
      <DetailHeader title={t('import.title')} />
      <QueryState query={latest}>
        {() => (
          <>
            {!online && <Notice icon="cloud-off-outline" message={t('import.offline')} />}
            <ScrollPage>
              {isUnderWay(stage) && (
                <ImportProgress
                  stage={stage}
                  figure={stage === 'photos' ? t('import.count', { done, total }) : undefined}
                  progress={stage === 'photos' ? done / total : undefined}
                  onStop={stop}
                />
              )}
              {sent !== undefined && !isUnderWay(stage) && (
                <ImportProgress stage="uploading" figure={`${Math.round(sent * 100)}%`} progress={sent} onStop={stop} />
              )}
              {idle && !finished && !!cause && (
                <Notice
                  inline
                  icon="alert-circle-outline"
                  message={t('import.failed', { cause })}
                  action={resume && { label: t('import.resume'), onPress: resume }}
                />
              )}
              {finished ? (
                <ImportResult added={added} />
              ) : (
                <>
                  {idle && <AppText tone="secondary">{t('import.message')}</AppText>}
                  <TipsCard title={t('import.comes.title')} lines={comes.map((line) => t(`import.comes.${line}`))} />
                  <TipsCard
                    title={t('import.stays.title')}
                    icon="lock-outline"
                    lines={stays.map((line) => t(`import.stays.${line}`))}
                  />
                </>
              )}
            </ScrollPage>
            {idle && (
              <FloatingBar>
                {finished ? (
                  <Button label={t('import.openCloset')} onPress={openCloset} />
                ) : (
                  <Button icon="folder-zip-outline" label={t('import.choose')} disabled={!online} onPress={choose} />
                )}
              </FloatingBar>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default ImportScreen;
