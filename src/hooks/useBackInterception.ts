import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { BackHandler } from "react-native";

/** While mounted on the focused screen, sends Android's back button to `onBack` and disables iOS's back swipe. */
export function useBackInterception(onBack: () => void): void {
  const navigation = useNavigation();
  useFocusEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onBack();
        return true;
      },
    );
    return () => {
      subscription.remove();
      navigation.setOptions({ gestureEnabled: true });
    };
  });
}
