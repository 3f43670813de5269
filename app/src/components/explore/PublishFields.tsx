import { wearForOthers } from '@pleat/core/community/shownToOthers';
import type { Outfit } from '@pleat/core/records/outfit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTerms } from '../../hooks/useTerms.ts';
import ChipGroup from '../common/ChipGroup.tsx';
import PublishPreview from './PublishPreview.tsx';

export type LookDraft = Pick<Outfit, 'name' | 'items' | 'occasion' | 'styleTags' | 'wearPreference'>;

type Props = {
  draft: LookDraft;
  saved?: Outfit;
  onChange: (changes: Partial<Pick<Outfit, 'styleTags' | 'wearPreference'>>) => void;
};

/** The preview of a public look, and the tags by which Explore finds it. */
const PublishFields = ({ draft, saved, onChange }: Props): ReactElement => {
  const { t } = useTranslation('explore');
  const terms = useTerms();
  return (
    <>
      <PublishPreview draft={draft} saved={saved} />
      <ChipGroup
        multiple
        scroll
        label={t('publish.styles')}
        options={terms.styleTags}
        value={draft.styleTags}
        onChange={(styleTags) => onChange({ styleTags })}
      />
      <ChipGroup
        label={t('publish.wear')}
        options={terms.wearPreferences}
        value={wearForOthers(draft)}
        onChange={(wearPreference) => onChange({ wearPreference })}
      />
    </>
  );
};

export default PublishFields;
