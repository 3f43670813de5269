import type { ReactElement, ReactNode } from 'react';
import { usePhotoPicker, type PhotoSource } from '../../hooks/usePhotoPicker.ts';
import CameraNotice from './CameraNotice.tsx';
import OptionCard from './OptionCard.tsx';
import Sheet from './Sheet.tsx';

type Props = { title: string; onPhoto: (uri: string) => unknown; onClose: () => void; children?: ReactNode };

/** Gets one photo, from the camera or the gallery. Children are further choices. */
const PhotoSourceSheet = ({ title, onPhoto, onClose, children }: Props): ReactElement => {
  const { sources, pick } = usePhotoPicker();

  // The sheet stays until the picker returns: iOS cannot present one while a modal is closing.
  const choose = async (source: PhotoSource['source']): Promise<void> => {
    const [photo] = await pick({ source });
    if (!photo) return;
    onClose();
    onPhoto(photo.uri);
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <CameraNotice inline />
      {sources.map(({ source, icon, label }) => (
        <OptionCard key={source} leading={icon} title={label} onPress={() => choose(source)} />
      ))}
      {children}
    </Sheet>
  );
};

export default PhotoSourceSheet;
