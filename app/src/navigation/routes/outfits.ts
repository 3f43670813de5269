import OutfitScreen from '../../screens/OutfitScreen.tsx';
import OutfitsScreen from '../../screens/OutfitsScreen.tsx';

export const outfitsTab = { Outfits: { screen: OutfitsScreen, linking: 'outfits' } };

export const outfitsRoutes = { Outfit: { screen: OutfitScreen, linking: 'outfits/:id' } };
