import type { PublicLook } from '@pleat/core/api/explore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveLook } from '../../hooks/useLook.ts';
import IconButton from '../common/IconButton.tsx';

type Props = { look: PublicLook };

const SaveLookButton = ({ look: { id, name, saved } }: Props): ReactElement => {
  const { t } = useTranslation('explore');
  const save = useSaveLook();
  return (
    <IconButton
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      fill={saved ? 'accent' : 'page'}
      label={t(saved ? 'look.unsave' : 'look.save', { name })}
      onPress={() => save(id, !saved)}
    />
  );
};

export default SaveLookButton;
