import { isIos } from '../support/phone';

// jest-expo's mock still takes a callback, where React Native expects a promise.
export default { getSize: async () => (isIos ? [320, 240] : { width: 320, height: 240 }) };
