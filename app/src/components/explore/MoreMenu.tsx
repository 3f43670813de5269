import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../common/IconButton.tsx';
import Sheet from '../common/Sheet.tsx';

type Props = { title: string; children: (close: () => void) => ReactNode };

/** A header button that opens a sheet of options. */
const MoreMenu = ({ title, children }: Props): ReactElement => {
  const { t } = useTranslation('explore');
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <IconButton icon="dots-horizontal" label={t('look.more')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </>
  );
};

export default MoreMenu;
