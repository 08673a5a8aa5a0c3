import {
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import type { RootStackParamList } from "@constants/navigation";
import { useServices } from "@contexts/ServicesProvider";
import { useColors, useThemeScheme } from "@contexts/ThemeProvider";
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
  const { backendClient } = useServices();
  const linking = {
    prefixes: ["punnet://", backendClient.baseUrl],
    config: linkingConfig,
  };
  const { background, primary, text } = useColors();
  const theme = {
    ...DefaultTheme,
    dark: useThemeScheme() === "dark",
    colors: { ...DefaultTheme.colors, background, primary, text },
  };
  return (
    <NavigationContainer linking={linking} theme={theme}>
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
