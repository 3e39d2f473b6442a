import type { ComponentType } from 'react';

/** A link to drag to the bookmarks bar, which then shares the page in view. Only browsers have one. */
export const Bookmarklet: ComponentType<Record<'label' | 'color' | 'backgroundColor', string>> | null = null;
