// Reanimated's own mock imports the whole library, which takes Babel longer than the app does.
// Here every animation ends at once.
import identity from 'lodash/identity';
import noop from 'lodash/noop';
import { useState } from 'react';
import { View } from 'react-native';

const layoutAnimation = { duration: () => layoutAnimation, delay: () => layoutAnimation };

export default { View, createAnimatedComponent: identity };
export { layoutAnimation as FadeIn, layoutAnimation as FadeInDown, layoutAnimation as FadeOut };
export { identity as withRepeat, identity as withTiming };
export const LayoutAnimationConfig = ({ children }) => children;
export const useAnimatedStyle = (buildStyle) => buildStyle();
export const useReducedMotion = () => true;
export const useSharedValue = () => useState({ set: noop })[0];
