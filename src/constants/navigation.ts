import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type RootStackParamList = {
  ListsHome: undefined;
  ListDetail: { listId: string };
  Scanner: { listId: string; storeId?: string };
  ProductDetail: { barcode: string };
  Stores: undefined;
  Settings: undefined;
  BuyAgain: { listId: string };
  PasteList: { listId: string };
  /** An omitted `storeId` shops the "No store" group. */
  ShoppingMode: { listId: string; storeId?: string };
  Invitation: { code: string };
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation().
    interface RootParamList extends RootStackParamList {}
  }
}
