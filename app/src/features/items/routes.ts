import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type ItemsRoutes = { Items: undefined; ItemDetail: { itemId: string }; ItemForm: { itemId?: string } };

export const itemsScreens: Partial<ScreenDefinitions<ItemsRoutes>> = {};
