import {useNavigation} from '@react-navigation/native';

/** Leaves this screen, unless a second tap or a slow save comes after it has left. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
