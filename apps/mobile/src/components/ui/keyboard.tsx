import type { ReactElement, Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

export {
  KeyboardAvoidingView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

/** Keeps the focused field, and the error or button under it, above the keyboard. */
export function FormScrollView({
  ref,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <KeyboardAwareScrollView
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={96}
      {...props}
    />
  );
}
