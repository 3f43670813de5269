import AiOutfitScreen from '../../screens/AiOutfitScreen.tsx';

export const stylistRoutes = { AiOutfit: { screen: AiOutfitScreen, linking: 'ai-outfit' } };
