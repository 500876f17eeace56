export { fetch } from 'expo/fetch';
