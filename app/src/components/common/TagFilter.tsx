import type { TagCount } from '@pleat/core/closet/tags';
import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from './Chip.tsx';
import Strip from './Strip.tsx';

type Props = { counts: readonly TagCount[]; value: readonly string[]; onChange: (tags: string[]) => void };

const TagFilter = ({ counts, value, onChange }: Props): ReactElement | null => {
  const { t } = useTranslation();
  // A chosen tag stays after its last use goes, or it could never be unchosen.
  const unused = value.filter((tag) => !counts.some((counted) => counted.tag === tag));
  const shown = [...unused.map((tag) => ({ tag, count: 0 })), ...counts];
  if (shown.length === 0) return null;
  return (
    <Strip role="group" label={t('tags')}>
      {shown.map(({ tag, count }) => (
        <Chip
          key={tag}
          role="checkbox"
          label={t('countedTag', { tag, count })}
          selected={value.includes(tag)}
          onPress={() => onChange(xor(value, [tag]))}
        />
      ))}
    </Strip>
  );
};

export default TagFilter;
