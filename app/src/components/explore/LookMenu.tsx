import type { PublicLook } from '@pleat/core/api/explore';
import type { ReactElement } from 'react';
import ReportOption from '../moderation/ReportOption.tsx';
import BlockOption from './BlockOption.tsx';
import MoreMenu from './MoreMenu.tsx';

type Props = { look: PublicLook };

/** The options on someone else's look. */
const LookMenu = ({ look }: Props): ReactElement => (
  <MoreMenu title={look.name}>
    {(close) => [
      <ReportOption key="report" targetType="outfit" targetId={look.id} onDone={close} />,
      <BlockOption key="block" member={look.author} onDone={close} />,
    ]}
  </MoreMenu>
);

export default LookMenu;
