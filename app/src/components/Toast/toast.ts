import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

function show(type: 'success' | 'error', message: string): void {
  Toast.show({type, text1: message});
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = {
  success: (message: string) => show('success', message),
  error: (message: string) => show('error', message),
};
