import { tryOnInputSchema, type TryOnInput } from '@pleat/core/api/tryOn';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline.ts';
import { useProfile } from '../../hooks/useRecords.ts';
import { useTryOnEngine } from '../../hooks/useTryOnEngine.ts';
import { useTryOnRequest } from '../../hooks/useTryOnRequest.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import PhotoTips from './PhotoTips.tsx';
import TryOnBoxes from './TryOnBoxes.tsx';
import TryOnStatus from './TryOnStatus.tsx';

type Props = { given: TryOnInput | undefined };

const TryOnForm = ({ given }: Props): ReactElement => {
  const { t } = useTranslation('tryOn');
  const navigation = useNavigation();
  const online = useOnline();
  const { quality } = useTryOnEngine();
  const { tryOnPhotoUrl } = useProfile();
  const [subject, setSubject] = useState(() => tryOnInputSchema.safeParse(given).data);
  const request = useTryOnRequest((id) => {
    if (navigation.isFocused()) navigation.navigate('TryOnResult', { id });
  });
  const busy = request.status === 'waiting';

  const choose = (chosen: TryOnInput): void => {
    setSubject(chosen);
    request.reset();
  };

  return (
    <>
      <AppText tone="secondary">{t(`intro.${quality}`)}</AppText>
      <PhotoTips folded={!!tryOnPhotoUrl && request.error?.details.field !== 'tryOnPhotoUrl'} />
      <TryOnBoxes subject={subject} onChange={choose} onNewPhoto={request.reset} disabled={busy} />
      <TryOnStatus request={request} />
      {!busy && (
        <Button
          icon="creation"
          label={t(`submit.${quality}`)}
          disabled={!subject || !tryOnPhotoUrl || !online}
          onPress={() => subject && request.ask(subject)}
        />
      )}
    </>
  );
};

export default TryOnForm;
