export { NativeStackView as Pages } from '@react-navigation/native-stack';
