import { useNavigation } from '@react-navigation/native';

/** Returns a function that leaves the calling screen, and only that one on a double tap. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
