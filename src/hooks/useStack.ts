import { CommonActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { createContext, useCallback, useContext } from 'react';
import type { Destination, Routes } from '@/interfaces';

/** The stack, for a part of a page. */
export const useStack = () => useNavigation<NativeStackNavigationProp<Routes>>();

/** Replaces everything above the tab with these pages. Lists open their items with it. */
export const useOpenPages = () => {
  const { dispatch } = useStack();
  return useCallback(
    (...pages: Destination[]) =>
      dispatch(({ routes }) =>
        CommonActions.reset({
          index: pages.length,
          routes: [...routes.slice(0, 1).map(({ key, name }) => ({ key, name })), ...pages],
        })
      ),
    [dispatch]
  );
};

export const OpenItemContext = createContext<Destination | null>(null);

/** The page that is open beside this list on a wide screen; null on a phone. */
export const useOpenItem = () => useContext(OpenItemContext);
