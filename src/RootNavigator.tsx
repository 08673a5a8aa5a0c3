import {
  DefaultTheme,
  getActionFromState,
  type LinkingOptions,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import type { RootStackParamList } from "@constants/navigation";
import { useServices } from "@contexts/ServicesProvider";
import { useColors, useThemeScheme } from "@contexts/ThemeProvider";
import { createOpenListAction } from "@hooks/createOpenListAction";
import { BuyAgain } from "@screens/BuyAgain/BuyAgain";
import { Invitation } from "@screens/Invitation/Invitation";
import { ListDetail } from "@screens/ListDetail/ListDetail";
import { ListsHome } from "@screens/ListsHome/ListsHome";
import { PasteList } from "@screens/PasteList/PasteList";
import { ProductDetail } from "@screens/ProductDetail/ProductDetail";
import { Scanner } from "@screens/Scanner/Scanner";
import { Settings } from "@screens/Settings/Settings";
import { ShoppingMode } from "@screens/ShoppingMode/ShoppingMode";
import { Stores } from "@screens/Stores/Stores";
import { useAppDispatch } from "@state/hooks";
import { consumeActiveTrip } from "@state/trips/tripThunks";

const Stack = createNativeStackNavigator<RootStackParamList>();

const linkingConfig: LinkingOptions<RootStackParamList>["config"] = {
  initialRouteName: "ListsHome",
  screens: {
    ListsHome: "",
    ListDetail: "lists/:listId",
    Stores: "stores",
    Settings: "settings",
    Invitation: "i/:code",
  },
};

export function RootNavigator(): ReactElement {
  const dispatch = useAppDispatch();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const { backendClient } = useServices();
  const linking: LinkingOptions<RootStackParamList> = {
    prefixes: ["punnet://", backendClient.baseUrl],
    config: linkingConfig,
    getActionFromState(state, config) {
      const params = state.routes.at(-1)?.params ?? {};
      const openRoutes = navigationRef.getRootState()?.routes ?? [];
      return "listId" in params
        ? createOpenListAction(openRoutes, String(params.listId))
        : getActionFromState(state, config);
    },
  };
  const { background, primary, text } = useColors();
  const theme = {
    ...DefaultTheme,
    dark: useThemeScheme() === "dark",
    colors: { ...DefaultTheme.colors, background, primary, text },
  };

  // An `initialState` would override a deep link, so the trip is restored once linking has resolved.
  function restoreTrip(): void {
    const trip = dispatch(consumeActiveTrip());
    if (!trip || navigationRef.getCurrentRoute()?.name !== "ListsHome") return;
    const { listId, storeId } = trip;
    navigationRef.resetRoot({
      routes: [
        { name: "ListsHome" },
        { name: "ListDetail", params: { listId } },
        {
          name: "ShoppingMode",
          params: { listId, storeId: storeId ?? undefined },
        },
      ],
    });
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      onReady={restoreTrip}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, title: "Punnet" }}>
        <Stack.Screen name="ListsHome" component={ListsHome} />
        <Stack.Screen name="ListDetail" component={ListDetail} />
        <Stack.Screen
          name="Scanner"
          component={Scanner}
          options={{ animation: "fade_from_bottom" }}
        />
        <Stack.Screen name="ProductDetail" component={ProductDetail} />
        <Stack.Screen name="Stores" component={Stores} />
        <Stack.Screen name="BuyAgain" component={BuyAgain} />
        <Stack.Screen name="PasteList" component={PasteList} />
        <Stack.Screen name="Settings" component={Settings} />
        <Stack.Screen name="ShoppingMode" component={ShoppingMode} />
        <Stack.Screen
          name="Invitation"
          component={Invitation}
          options={{
            presentation: "containedTransparentModal",
            animation: "fade",
          }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
