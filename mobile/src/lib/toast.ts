import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { problemText } from './messages';

function show(type: 'info' | 'error', text: string) {
  Toast.show({ type, text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}

export const toastNews = (text: string) => show('info', text);
export const toastProblem = (error: unknown) => show('error', problemText(error));
