import AiOutfitScreen from '../../screens/AiOutfitScreen.tsx';
import LearnedScreen from '../../screens/LearnedScreen.tsx';
import OutfitCheckScreen from '../../screens/OutfitCheckScreen.tsx';
import StyleWeekScreen from '../../screens/StyleWeekScreen.tsx';

export const stylistRoutes = {
  AiOutfit: { screen: AiOutfitScreen, linking: 'ai-outfit' },
  StyleWeek: { screen: StyleWeekScreen, linking: 'style-week' },
  OutfitCheck: { screen: OutfitCheckScreen, linking: 'outfit-check' },
  Learned: { screen: LearnedScreen, linking: 'learned' },
};
