import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/**
 * Returns a stable function that closes the current screen. `navigation.goBack` pops whichever
 * screen is on top, so a double tap would also close the previous one.
 */
export function useGoBack(): () => void {
  const navigation = useNavigation();

  return useCallback(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);
}
