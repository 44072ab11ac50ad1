import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Whole screens in points, with the status bar. */
export const DEVICES = {
  phone: { width: 390, height: 844, statusBar: 44, radius: 36 },
  smallPhone: { width: 320, height: 568, statusBar: 22, radius: 14 },
  tablet: { width: 820, height: 1180, statusBar: 26, radius: 18 },
  tabletLandscape: { width: 1180, height: 820, statusBar: 26, radius: 18 },
};

interface View {
  device: keyof typeof DEVICES;
  scheme: 'light' | 'dark';
}

export const useView = create<View>()(
  persist(
    (): View => ({
      device: 'phone',
      scheme: matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
    }),
    { name: 'frame', storage: createJSONStorage(() => sessionStorage) }
  )
);
