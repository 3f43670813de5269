import type { TryOnInput } from '@pleat/core/api/tryOn';
import { useNavigation } from '@react-navigation/native';
import { pickBy } from 'es-toolkit';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOffersTryOn } from '../../hooks/useTryOnEngine.ts';
import Button from '../common/Button.tsx';

type Props = Partial<Pick<ComponentProps<typeof Button>, 'kind' | 'label' | 'accessibilityLabel' | 'style'>> & {
  subject: TryOnInput;
};

/** Opens try-on with the clothes chosen. A server that cannot try on gets no button. */
const TryOnButton = ({ subject, ...button }: Props): ReactElement | null => {
  const { t } = useTranslation('tryOn');
  const navigation = useNavigation();
  if (!useOffersTryOn()) return null;

  const params = pickBy(subject, (value) => Boolean(value?.length));
  return (
    <Button
      kind="secondary"
      icon="human"
      label={t('action')}
      onPress={() => navigation.navigate('TryOn', params)}
      {...button}
    />
  );
};

export default TryOnButton;
