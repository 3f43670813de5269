import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import OptionCard from '../common/OptionCard.tsx';
import Section from '../common/Section.tsx';

const ToolCards = (): ReactElement => {
  const { t } = useTranslation(['home', 'shop', 'tryOn']);
  const navigation = useNavigation();
  return (
    <Section title={t('tools.title')}>
      <OptionCard
        leading="creation"
        title={t('tools.aiOutfit')}
        description={t('tools.aiOutfitHint')}
        onPress={() => navigation.navigate('AiOutfit')}
      />
      <OptionCard
        leading="star-check-outline"
        title={t('tools.check')}
        description={t('tools.checkHint')}
        onPress={() => navigation.navigate('OutfitCheck')}
      />
      <OptionCard
        leading="human"
        title={t('tryOn:title')}
        description={t('tryOn:toolHint')}
        onPress={() => navigation.navigate('TryOn')}
      />
      <OptionCard
        leading="shopping-outline"
        title={t('shop:title')}
        description={t('shop:hint')}
        onPress={() => navigation.navigate('Shopping')}
      />
    </Section>
  );
};

export default ToolCards;
