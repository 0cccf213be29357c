// The browser resizes the page for its keyboard and scrolls to the focused field.
export { Fragment as KeyboardProvider } from 'react';
export {
  ScrollView as FormScrollView,
  KeyboardAvoidingView,
} from 'react-native';
