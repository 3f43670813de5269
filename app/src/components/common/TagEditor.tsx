import { limits } from '@pleat/core/limits';
import { withTypedTags } from '@pleat/core/closet/tags';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { radius, space, touchTarget } from '../../styles/metrics.ts';
import { inputText } from '../../styles/typography.ts';
import Chip from './Chip.tsx';

type Props = {
  tags: readonly string[];
  onChange: (tags: string[]) => void;
  /** Tags in use elsewhere, whose spelling a typed one takes. */
  known?: readonly string[];
};

/** Reports a tag while it is still being typed, so that saving straight away keeps it. */
const TagEditor = ({ tags, onChange, known = [] }: Props): ReactElement => {
  const { t } = useTranslation();
  const [beforeTyping, setBeforeTyping] = useState<readonly string[] | null>(null);

  const remove = (tag: string): void => {
    setBeforeTyping(null);
    onChange(tags.filter((other) => other !== tag));
  };

  return (
    <View style={styles.tags}>
      {(beforeTyping ?? tags).map((tag) => (
        <Chip
          key={tag}
          label={tag}
          trailingIcon="close"
          accessibilityLabel={t('removeTag', { tag })}
          onPress={() => remove(tag)}
        />
      ))}
      {beforeTyping ? (
        <TextInput
          autoFocus
          aria-label={t('newTag')}
          placeholder={t('newTag')}
          placeholderTextColor={colors.muted}
          maxLength={limits.tagLength}
          returnKeyType="done"
          onChangeText={(typed) => onChange(withTypedTags(beforeTyping, typed, known))}
          onBlur={() => setBeforeTyping(null)}
          style={styles.input}
        />
      ) : (
        tags.length < limits.tags && (
          <Chip label={t('addTag')} trailingIcon="plus" onPress={() => setBeforeTyping(tags)} />
        )
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  input: {
    ...inputText,
    width: 150,
    minHeight: touchTarget,
    paddingHorizontal: space.md,
    borderRadius: radius.chip,
    color: colors.ink,
    backgroundColor: colors.tile,
  },
});

export default TagEditor;
