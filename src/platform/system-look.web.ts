import type * as phone from './system-look';

export const setSystemLook: typeof phone.setSystemLook = (look) => {
  document.documentElement.style.colorScheme = look === 'auto' ? 'light dark' : look;
};
