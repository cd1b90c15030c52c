import { TextInput } from 'react-native';

// react-native-web lacks this method of React Native.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.querySelector('input:focus, textarea:focus') });
