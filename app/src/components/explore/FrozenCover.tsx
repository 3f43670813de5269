import type { ReactElement } from 'react';
import Picture from '../common/Picture.tsx';
import CoverTile from '../outfit/CoverTile.tsx';

type Props = { url: string };

/** The picture that the server drew of a look, on its 3:4 tile. A thumbnail would blur at half a screen's width. */
const FrozenCover = ({ url }: Props): ReactElement => (
  <CoverTile>
    <Picture url={url} size="full" />
  </CoverTile>
);

export default FrozenCover;
