import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../hooks/useSyncStatus.ts';
import Notice from '../common/Notice.tsx';
import ConnectionNotice from './ConnectionNotice.tsx';

/** The strip under a header. It is empty while all is well. */
const SyncNotice = (): ReactElement => {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { refused } = useSyncStatus();
  return (
    <>
      <ConnectionNotice />
      {refused > 0 && (
        <Notice
          icon="alert-circle-outline"
          message={t('notice.notSaved', { count: refused })}
          action={{ label: t('notice.review'), onPress: () => navigation.navigate('NotSaved') }}
        />
      )}
    </>
  );
};

export default SyncNotice;
