import { I18nManager, useWindowDimensions, type ViewProps } from 'react-native';

export const LAYOUT_DIRECTION: 'ltr' | 'rtl' = I18nManager.isRTL ? 'rtl' : 'ltr';

/** For the outermost view. */
export const ROOT_PROPS: ViewProps = {};

/** Set where a right-to-left layout would otherwise leave English at its left. */
export const TEXT_ALIGN: 'right' | undefined = undefined;

/** What font sizes are multiplied by in styles. A phone applies the system's text size by itself. */
export const STYLE_FONT_SCALE: number = 1;

export const HAS_NATIVE_ANIMATION: boolean = true;

/** How much larger than normal the owner wants text, for a web view or a layout that depends on it. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
