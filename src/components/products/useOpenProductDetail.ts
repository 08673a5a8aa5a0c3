import { useNavigation } from "@react-navigation/native";
import { Keyboard } from "react-native";

export function useOpenProductDetail(barcode: string): () => void {
  const navigation = useNavigation();
  return () => {
    Keyboard.dismiss();
    navigation.navigate("ProductDetail", { barcode });
  };
}
