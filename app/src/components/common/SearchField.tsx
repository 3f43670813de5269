import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { gutter, radius, space, touchTarget } from '../../styles/metrics.ts';
import { inputText } from '../../styles/typography.ts';
import Icon from './Icon.tsx';
import IconButton from './IconButton.tsx';

type Props = { label: string; value: string; onChange: (value: string) => void; autoFocus?: boolean };

/** Sits above a list, and brings its own gutters. */
const SearchField = ({ label, value, onChange, autoFocus }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Icon name="magnify" size={20} color={colors.secondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && <IconButton icon="close" label={t('clearSearch')} onPress={() => onChange('')} />}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: gutter,
    marginBottom: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.tile,
  },
  input: { ...inputText, flex: 1, minWidth: 0, minHeight: touchTarget, color: colors.ink },
});

export default SearchField;
