import { traitsOf } from '@pleat/core/vocabulary/subcategories';
import { isDirtiedByWear } from '@pleat/core/wear/pieceWear';
import { union } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PieceForm } from '../../hooks/usePieceForm.ts';
import { useTerms } from '../../hooks/useTerms.ts';
import ChoiceRow from '../common/ChoiceRow.tsx';
import ChoicesRow from '../common/ChoicesRow.tsx';
import Section from '../common/Section.tsx';
import SwitchRow from '../common/SwitchRow.tsx';

type Props = { form: PieceForm };

const levels = [1, 2, 3, 4, 5] as const;
const topLayers = ['base', 'mid'] as const;
const usualWearsPerWash = [1, 2, 3, 4, 5, 7, 10, 20, 30];

/** What the stylist goes by. Warmth, formality, layer and toe show the usual for the kind until the member sets them. */
const PieceStyling = ({ form: { draft, change } }: Props): ReactElement => {
  const { t } = useTranslation('closet');
  const terms = useTerms();
  const { category } = draft;
  const traits = category && traitsOf({ ...draft, category });

  return (
    <Section title={t('section.styling')}>
      <View>
        <ChoicesRow
          label={t('field.occasions')}
          options={terms.occasions}
          value={draft.occasions}
          onChange={(occasions) => change({ occasions })}
        />
        <ChoiceRow
          label={t('field.pattern')}
          options={terms.patterns}
          value={draft.pattern}
          onChange={(pattern) => change({ pattern })}
          onClear={() => change({ pattern: null })}
        />
        <ChoiceRow
          label={t('field.material')}
          options={terms.materials}
          value={draft.material}
          onChange={(material) => change({ material })}
          onClear={() => change({ material: null })}
        />
        {(['warmth', 'formality'] as const).map((trait) => (
          <ChoiceRow
            key={trait}
            label={t(`field.${trait}`)}
            options={levels.map((level) => ({ value: level, label: t(`${trait}.${level}`) }))}
            value={traits ? Math.round(traits[trait]) : draft[trait]}
            onChange={(level) => change({ [trait]: level })}
            onClear={draft[trait] === null ? undefined : () => change({ [trait]: null })}
            clearLabel={t('form.useUsual')}
          />
        ))}
        {traits && category === 'top' && (
          <ChoiceRow
            label={t('field.layer')}
            options={topLayers.map((value) => ({ value, label: t(`layer.${value}`) }))}
            value={traits.layer}
            onChange={(layer) => change({ layer })}
          />
        )}
        {traits && category === 'shoes' && (
          <SwitchRow label={t('field.openToe')} value={traits.openToe} onChange={(openToe) => change({ openToe })} />
        )}
        {category && isDirtiedByWear(category) && (
          <ChoiceRow
            label={t('field.wearsPerWash')}
            options={union(usualWearsPerWash, [draft.wearsPerWash]).map((value) => ({ value, label: String(value) }))}
            value={draft.wearsPerWash}
            onChange={(wearsPerWash) => change({ wearsPerWash })}
          />
        )}
      </View>
    </Section>
  );
};

export default PieceStyling;
