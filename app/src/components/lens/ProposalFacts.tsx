import { compact, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTerms } from '../../hooks/useTerms.ts';
import type { Proposal } from '../../services/lens/proposal.ts';
import { space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Badge from '../common/Badge.tsx';

type Props = { title: string; proposal: Proposal };

/** What the lens made of an item, with a badge for each thing that it left blank. */
const ProposalFacts = ({ title, proposal: { status, message, fields } }: Props): ReactElement => {
  const { t } = useTranslation(['lens', 'terms']);
  const { subcategoryLabel } = useTerms();
  const { category, subcategory, colors } = fields;
  const kind = compact([category && t(`terms:category.${category}`), subcategory && subcategoryLabel(subcategory)]);
  const lines =
    status === 'done'
      ? [uniq(kind).join(' / '), colors.map((color) => t(`terms:color.${color}`)).join(', ')]
      : [message, t(status === 'pending' ? 'card.waitOrByHand' : 'card.byHand')];

  return (
    <View style={styles.facts}>
      <AppText variant="cardTitle" numberOfLines={2}>
        {title}
      </AppText>
      {compact(lines).map((line) => (
        <AppText key={line} variant="detail" tone="secondary">
          {line}
        </AppText>
      ))}
      {status === 'done' && !category && <Badge label={t('card.noCategory')} />}
      {status === 'done' && colors.length === 0 && <Badge label={t('card.noColor')} />}
    </View>
  );
};

const styles = StyleSheet.create({ facts: { flex: 1, alignItems: 'flex-start', gap: space.xs } });

export default ProposalFacts;
