import { useNavigation } from '@react-navigation/native';

/** Does nothing once the screen has been left, as it may be by the time a slow answer comes. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
